import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '@/hooks/usePreferences';
import { ACCENTS } from '@/lib/preferences';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useScheme } from '../ui/theme/Theme';
import { colorsOf } from '../ui/theme/tokens';

export function AccentPicker() {
  const { t } = useTranslation();
  const scheme = useScheme();
  const [preferences, change] = usePreferences();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.appearance.accent')}
      className="flex-row flex-wrap"
    >
      {ACCENTS.map((accent) => {
        const chosen = accent === preferences.accent;
        const name = t(`settings.appearance.accents.${accent}`);
        return (
          <Tap
            key={accent}
            role="radio"
            aria-checked={chosen}
            label={name}
            onPress={() => change({ accent })}
            className={`min-w-[33.3%] grow items-center gap-2 rounded-card px-1 py-3 ${chosen ? 'bg-accent-soft' : ''}`}
          >
            <View
              className="size-12 items-center justify-center rounded-[20px]"
              style={{ backgroundColor: colorsOf(scheme, accent).accent }}
            >
              {chosen && <Icon name="checkmark" size={24} tone="onAccent" />}
            </View>
            <Text variant="label" tone={chosen ? 'accent' : 'muted'}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

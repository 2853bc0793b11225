import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocationStatus } from '@/hooks/usePostLocation';
import type { DraftContent } from '@/lib/compose/types';
import { describeFailure } from '@/locales/failures';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { SHADOWS } from '../ui/theme/tokens';

interface ToggleProps {
  value: boolean;
  disabled: boolean;
  onChange: (value: boolean) => void;
}

export function LocationToggle({ value, disabled, onChange }: ToggleProps) {
  const { t } = useTranslation();
  return (
    <Tap
      role="switch"
      aria-checked={value}
      label={t('compose.location.toggle')}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="size-11 rounded-control p-0.5"
    >
      <View
        className={`flex-1 items-center justify-center rounded-control border border-line ${value ? 'bg-good-soft' : 'bg-card'}`}
        style={SHADOWS.card}
      >
        <Icon name={value ? 'location' : 'location-outline'} tone={value ? 'good' : 'muted'} />
      </View>
    </Tap>
  );
}

interface NoteProps {
  status: LocationStatus;
  error: unknown;
  location: DraftContent['location'];
  onPress?: () => void;
}

/** Shows exactly what will be attached, or why nothing will. */
export function LocationNote({ status, error, location, onPress }: NoteProps) {
  const { t } = useTranslation();
  if (location?.place)
    return (
      <View testID="place" className="flex-row">
        <Chip icon="location" tint="good" label={location.place.name} onPress={onPress} />
      </View>
    );
  const note = status === 'idle' ? location && ('noPlace' as const) : status;
  if (!note) return null;
  return (
    <Banner
      icon="location-outline"
      tint={note === 'finding' ? 'muted' : 'warn'}
      text={
        error
          ? t('compose.location.failed', { reason: describeFailure(error) })
          : t(`compose.location.${note}`)
      }
    />
  );
}

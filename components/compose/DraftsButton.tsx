import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/hooks/useGo';
import { useDraftsQuery } from '@/store/compose';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';

export function DraftsButton() {
  const { t } = useTranslation();
  const go = useGo();
  const count = useDraftsQuery().data?.length;
  if (!count) return null;
  return (
    <View>
      <IconButton
        icon="document-text-outline"
        label={t('compose.drafts.title')}
        onPress={() => go.replace('Drafts')}
      />
      <Badge count={count} className="pointer-events-none absolute -end-1 -top-1" />
    </View>
  );
}

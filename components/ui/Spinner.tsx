import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme/Theme';
import type { Colors } from './theme/tokens';

export function Spinner({ color = 'accent' }: { color?: keyof Colors }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}

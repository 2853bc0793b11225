import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** A header's refresh, for whoever cannot pull the list: a mouse, a keyboard or a screen reader. */
export function RefreshButton(props: { onPress: () => void; busy?: boolean }) {
  const { t } = useTranslation();
  return <IconButton icon="refresh" label={t('common.refresh')} {...props} />;
}

import { useTranslation } from 'react-i18next';
import { Body } from '../ui/Body';
import { EmptyState } from '../ui/EmptyState';

export function NoAccess() {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState icon="lock-closed" {...t('messages.noAccess', { returnObjects: true })} />
    </Body>
  );
}

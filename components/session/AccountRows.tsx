import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useAccount, useAccounts } from '@/hooks/useAccount';
import { confirm, showFailure } from '@/store/overlays';
import { useSyncStatusQuery } from '@/store/sync';

export function AccountRows() {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const { handle } = useAccount().user;
  const { refetch } = useSyncStatusQuery();

  async function signOut() {
    const sure = await confirm({
      icon: 'log-out',
      label: t('session.signOut.label'),
      title: t('session.signOut.title'),
      message: t('session.signOut.message', { handle }),
    });
    if (sure) await accounts.signOut();
  }

  async function erase() {
    const { waiting: count } = await refetch().unwrap();
    const sure = await confirm({
      label: t('session.erase.label'),
      title: t('session.erase.title'),
      message: count > 0 ? t('session.erase.unsent', { count }) : t('session.erase.message'),
    });
    if (sure) await accounts.deleteLocalData();
  }

  return (
    <>
      <Row
        icon="log-out"
        tint="muted"
        label={t('session.signOut.label')}
        hint={t('session.signOut.hint')}
        trailing={null}
        onPress={() => void signOut().catch(showFailure)}
      />
      <Row
        icon="trash"
        tint="danger"
        label={t('session.erase.label')}
        hint={t('session.erase.hint')}
        trailing={null}
        onPress={() => void erase().catch(showFailure)}
      />
    </>
  );
}

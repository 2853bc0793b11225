import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { ReturnToWelcome, useAccount, useAccounts } from '@/hooks/useAccount';
import { confirm, showFailure } from '@/store/overlays';
import { useSyncStatusQuery } from '@/store/sync';
import { EraseAccountRow } from './EraseAccountRow';

export function AccountRows() {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const { handle } = useAccount().user;
  const sessionLost = use(ReturnToWelcome) !== null;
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

  async function deleteLocalData() {
    const { waiting: count } = await refetch().unwrap();
    const sentences = [
      count > 0 && t('session.deleteLocal.unsent', { count }),
      t(sessionLost ? 'session.deleteLocal.sessionLost' : 'session.deleteLocal.message'),
    ];
    const sure = await confirm({
      label: t('session.deleteLocal.label'),
      title: t('session.deleteLocal.title'),
      message: sentences.filter(Boolean).join(' '),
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
        label={t('session.deleteLocal.label')}
        hint={t('session.deleteLocal.hint')}
        trailing={null}
        onPress={() => void deleteLocalData().catch(showFailure)}
      />
      <EraseAccountRow />
    </>
  );
}

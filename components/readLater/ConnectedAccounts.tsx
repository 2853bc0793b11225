import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { ReadLaterAccount } from '@/protocol/readLater';
import { confirm, showFailure } from '@/store/overlays';

interface Props {
  accounts: ReadLaterAccount[];
  onRemove: (handle: string) => Promise<unknown>;
}

export function ConnectedAccounts({ accounts, onRemove }: Props) {
  const { t } = useTranslation();

  async function askToRemove({ handle, host }: ReadLaterAccount) {
    const sure = await confirm({
      title: t('readLater.remove.title', { host }),
      message: t('readLater.remove.message'),
      label: t('readLater.remove.action'),
    });
    if (sure) await onRemove(handle).catch(showFailure);
  }

  return (
    <>
      {accounts.length === 0 && (
        <Row
          icon="library-outline"
          tint="muted"
          label={t('readLater.empty.title')}
          hint={t('readLater.empty.hint')}
        />
      )}
      {accounts.map((account) => (
        <Row
          key={account.handle}
          icon="library"
          label={t(`readLater.kinds.${account.kind}.name`)}
          hint={t('readLater.since', account)}
          trailing={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('common.remove', { name: account.host })}
              onPress={() => void askToRemove(account)}
            />
          }
        />
      ))}
    </>
  );
}

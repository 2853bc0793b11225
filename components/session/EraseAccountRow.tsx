import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useAccounts } from '@/hooks/useAccount';
import { onFailure } from '@/lib/failure';
import type { EraseOptions } from '@/services/accounts/erase';
import { confirm, showFailure } from '@/store/overlays';

export function EraseAccountRow() {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const [busy, setBusy] = useState(false);

  async function askThenErase(question: Parameters<typeof confirm>[0], options?: EraseOptions) {
    if (!(await confirm({ icon: 'cloud-offline', ...question }))) return;
    setBusy(true);
    await accounts.erase(options).finally(() => setBusy(false));
  }

  const erase = () =>
    askThenErase({
      label: t('session.erase.label'),
      title: t('session.erase.title'),
      message: t('session.erase.message'),
    });

  const eraseAnyway = () =>
    askThenErase(
      {
        label: t('session.erase.anyway'),
        title: t('session.erase.partTitle'),
        message: t('session.erase.partMessage'),
      },
      { anyway: true },
    );

  return (
    <Row
      icon="cloud-offline"
      tint="danger"
      label={t('session.erase.label')}
      hint={t(busy ? 'session.erase.busy' : 'session.erase.hint')}
      disabled={busy}
      trailing={busy ? <Spinner /> : null}
      onPress={() => void erase().catch(onFailure('diaryNotWhole', eraseAnyway)).catch(showFailure)}
    />
  );
}

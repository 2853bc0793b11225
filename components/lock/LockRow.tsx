import { useTranslation } from 'react-i18next';
import { useAppLockSwitch } from '@/hooks/useAppLock';
import { SwitchRow } from '../ui/Row';

export function LockRow() {
  const { t } = useTranslation();
  const { offered, on, turn } = useAppLockSwitch();
  if (!offered) return null;
  return (
    <SwitchRow
      icon="lock-closed"
      label={t('diary.lock.label')}
      hint={t('diary.lock.hint')}
      value={on}
      onChange={turn}
    />
  );
}

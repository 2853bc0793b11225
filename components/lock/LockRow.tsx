import { useTranslation } from 'react-i18next';
import { useAppLockSwitch } from '@/hooks/useAppLock';
import { SwitchRow } from '../ui/Row';

export function LockRow() {
  const { t } = useTranslation();
  const [on, turn] = useAppLockSwitch();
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

import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/lib/insights/types';
import { EmptyState } from '../ui/EmptyState';

const ICONS = {
  userNotFound: 'help-circle',
  userProtected: 'lock-closed',
  userSuspended: 'ban',
} as const;

export function Withheld({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[refusal]}
      title={t(`insights.refusals.${refusal}`)}
      hint={t(`failures.${refusal}`)}
    />
  );
}

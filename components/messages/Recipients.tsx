import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/useAccount';
import { suggestAccounts } from '@/lib/insights/suggestions';
import type { Author } from '@/lib/post/types';
import { useCachedAuthorsQuery } from '@/store/profiles';
import { AccountRow } from '../insights/AccountRow';
import { Section } from '../ui/Section';

/** The accounts that the user reads, narrowed by what is typed, since few know a handle by heart. */
export function Recipients({
  typed,
  onChoose,
}: {
  typed: string;
  onChoose: (account: Author) => void;
}) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data = [] } = useCachedAuthorsQuery(undefined, { refetchOnMountOrArgChange: true });
  const cached = data.filter(({ id }) => id !== user.id);
  const [found] = suggestAccounts(typed, { you: [], recent: [], cached }).groups;
  if (!found) return null;
  return (
    <Section title={t('insights.picker.cached')}>
      {found.accounts.map((account) => (
        <AccountRow key={account.id} account={account} onPress={() => onChoose(account)} />
      ))}
    </Section>
  );
}

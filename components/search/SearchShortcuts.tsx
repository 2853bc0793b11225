import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/useGo';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Where a search can lead besides its results. */
export function SearchShortcuts({ terms }: { terms: readonly string[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const [, handle] = /^@(\w+)$/.exec(terms.join(' ')) ?? [];
  if (terms.length === 0) return null;
  // The editor parts terms at commas, so a phrase keeps its quotes.
  const term = terms.map((each) => (/[\s,;]/.test(each) ? `"${each}"` : each)).join(', ');
  return (
    <Card className="mb-2 w-full max-w-2xl self-center p-1">
      <Row
        icon="sparkles"
        label={t('discussion.search.collect')}
        hint={t('discussion.search.collectHint')}
        onPress={() => go('CollectionEditor', { term })}
      />
      {handle ? (
        <Row
          icon="person"
          label={t('discussion.search.profile', { handle })}
          onPress={() => go('Profile', { handle })}
        />
      ) : null}
    </Card>
  );
}

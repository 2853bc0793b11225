import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/compose/Composer';
import { ErrorState, Loading } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useOpenedDraft } from '@/hooks/useDraftEditor';

export default function ComposeScreen({ replyTo, draft }: { replyTo?: string; draft?: string }) {
  const { t } = useTranslation();
  const {
    currentData: initial,
    error,
    refetch,
  } = useOpenedDraft({ id: draft, replyToId: replyTo });
  if (initial) return <Composer key={initial.id} initial={initial} />;
  return (
    <Screen title={t(replyTo ? 'compose.replyTitle' : 'compose.title')} leading="close">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Loading shape="row" className="p-1.5" />
      )}
    </Screen>
  );
}

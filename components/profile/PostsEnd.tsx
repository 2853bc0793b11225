import { useTranslation } from 'react-i18next';
import type { ProfileState } from '@/hooks/useProfile';
import { SAMPLE_SIZE } from '@/lib/insights/types';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState, Loading } from '../ui/Loaded';
import { Withheld } from './Withheld';

interface Props {
  state: ProfileState;
  onOlder: () => void;
  onNetwork: () => void;
}

/** What follows a profile's posts: the way to more of them, or why there are none. */
export function PostsEnd({ state, onOlder, onNetwork }: Props) {
  const { t } = useTranslation();
  const { saved, error, loading, refresh } = state;
  if (saved?.refusal) return <Withheld refusal={saved.refusal} />;
  if (!saved?.posts)
    return error ? <ErrorState error={error} onRetry={refresh} /> : <Loading className="" />;
  if (saved.hasOlder)
    return (
      <Button
        variant="soft"
        compact
        busy={loading}
        label={t('insights.profile.older')}
        onPress={onOlder}
      />
    );
  if (saved.posts.length === SAMPLE_SIZE)
    return (
      <Button
        variant="quiet"
        compact
        icon="open-outline"
        label={t('insights.profile.olderOnNetwork')}
        onPress={onNetwork}
      />
    );
  if (saved.posts.length > 0) return null;
  return (
    <EmptyState
      icon="leaf"
      title={t('insights.profile.empty.title')}
      hint={t('insights.profile.empty.hint')}
    />
  );
}

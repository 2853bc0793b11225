import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure, isOffline } from '@/locales/failures';
import { EmptyState } from './EmptyState';

export function SkeletonCard() {
  return (
    <View className="mb-2 h-40 flex-row gap-3 rounded-card border border-line bg-card p-3">
      <View className="size-[52px] rounded-avatar bg-control" />
      <View className="flex-1 gap-3 pt-1.5">
        <View className="h-4 w-2/5 rounded-full bg-control" />
        <View className="mt-3 h-3 rounded-full bg-control" />
        <View className="h-3 rounded-full bg-control" />
        <View className="h-3 w-3/5 rounded-full bg-control" />
      </View>
    </View>
  );
}

export function Loading({ className = 'p-3' }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={`shrink overflow-hidden ${className}`}
    >
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      title={t(offline ? 'failures.offline' : 'common.failed')}
      hint={offline ? t('common.notHereYet') : describeFailure(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface Props<T> {
  query: { data?: T; error?: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or else its loading or error state. */
export function Loaded<T>({ query: { data, error, refetch }, children }: Props<T>) {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}

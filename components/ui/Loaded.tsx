import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure, isOffline } from '@/locales/failures';
import { RetryBanner } from './Banner';
import { Card } from './Card';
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

/** Holds the place of a `Row`. */
function SkeletonRow() {
  return (
    <View className="flex-row items-center gap-3.5 p-2.5">
      <View className="size-11 rounded-control bg-control" />
      <View className="flex-1 gap-2.5">
        <View className="h-4 w-2/5 rounded-full bg-control" />
        <View className="h-3 w-4/5 rounded-full bg-control" />
      </View>
    </View>
  );
}

function SkeletonPanel() {
  return (
    <Card className="mb-2 p-2">
      <SkeletonRow />
    </Card>
  );
}

const SHAPES = {
  posts: { Skeleton: SkeletonCard, count: 3, room: 'min-h-40 grow' },
  rows: { Skeleton: SkeletonPanel, count: 5, room: 'min-h-[90px] grow' },
  row: { Skeleton: SkeletonRow, count: 1, room: 'h-16' },
};

interface LoadingProps {
  /** What is on its way, so that it lands where its outline stood. */
  shape?: keyof typeof SHAPES;
  className?: string;
}

/** Takes only the room that there is: an outline is nothing to scroll through. */
export function Loading({
  shape = 'posts',
  className = shape === 'row' ? '' : 'px-3 pt-2',
}: LoadingProps) {
  const { t } = useTranslation();
  const { Skeleton, count, room } = SHAPES[shape];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={`w-full max-w-[696px] self-center overflow-hidden ${room}`}
    >
      <View className={`absolute w-full ${className}`}>
        {Array.from({ length: count }, (_, index) => (
          <Skeleton key={index} />
        ))}
      </View>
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

interface Props<T> extends Pick<LoadingProps, 'shape'> {
  query: { data?: T; error?: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or else its loading or error state. */
export function Loaded<T>({ query: { data, error, refetch }, shape, children }: Props<T>) {
  if (data !== undefined) return children(data);
  if (!error) return <Loading shape={shape} />;
  if (shape === 'row')
    return <RetryBanner text={describeFailure(error)} onRetry={refetch} className="m-2.5" />;
  return <ErrorState error={error} onRetry={refetch} />;
}

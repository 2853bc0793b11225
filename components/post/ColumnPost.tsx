import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useOpenBeside } from '@/hooks/usePanes';
import { LivePost } from './LivePost';

/** A post in a list that may be wider than is good to read. It is marked while it is open. */
export function ColumnPost(props: Pick<ComponentProps<typeof LivePost>, 'post' | 'highlights'>) {
  return (
    <View className="w-full max-w-2xl self-center">
      <LivePost {...props} selected={useOpenBeside('Post')?.id === props.post.id} />
    </View>
  );
}

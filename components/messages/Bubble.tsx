import { View } from 'react-native';
import type { Entity } from '@/lib/post/types';
import { RichText } from '../post/RichText';

interface Props {
  text: string;
  entities?: Entity[];
  own: boolean;
}

export function Bubble({ text, entities, own }: Props) {
  if (!text) return null;
  const look = own ? 'rounded-ee-lg bg-accent-solid' : 'rounded-es-lg border border-rule bg-card';
  return (
    <View className={`max-w-full rounded-card px-4 py-2.5 ${look}`}>
      <RichText selectable text={text} entities={entities} tone={own ? 'onAccent' : 'ink'} />
    </View>
  );
}

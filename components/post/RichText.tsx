import type { ComponentProps } from 'react';
import { usePostActions } from '@/hooks/usePostActions';
import { directionOf, spansOf } from '@/lib/post/spans';
import type { Entity, TextRange } from '@/lib/post/types';
import { Words } from '../ui/primitives';
import { Text } from '../ui/Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  entities?: readonly Entity[];
  highlights?: readonly TextRange[];
}

/** What a person wrote, in its own direction, with its entities linked and its matches marked. */
export function RichText({ text, entities = [], highlights = [], ...rest }: Props) {
  const { follow } = usePostActions();
  const linked = rest.tone === 'onAccent' ? 'underline' : 'text-accent-ink';
  return (
    <Text {...rest} direction={directionOf(text)}>
      {spansOf(text, entities, highlights).map(({ start, end, entity, highlighted }, index) =>
        entity || highlighted ? (
          <Words
            key={index}
            role={entity && 'link'}
            testID={highlighted ? 'highlight' : undefined}
            onPress={entity && (() => follow(entity))}
            className={`${highlighted ? 'rounded bg-warn-soft text-warn' : linked} ${entity?.kind === 'link' ? 'font-bold' : 'font-black'}`}
          >
            {text.slice(start, end)}
          </Words>
        ) : (
          text.slice(start, end)
        ),
      )}
    </Text>
  );
}

import type { PropsWithChildren } from 'react';
import { Pane } from '@/hooks/useLayout';
import { PostActions, useBuildPostActions } from '@/hooks/usePostActions';

function Actions({ children }: PropsWithChildren) {
  return <PostActions value={useBuildPostActions()}>{children}</PostActions>;
}

/** Tells screens which pane they are in, and gives their cards actions that open things from there. */
export function PaneScope({ pane, children }: PropsWithChildren<{ pane: number }>) {
  return (
    <Pane value={pane}>
      <Actions>{children}</Actions>
    </Pane>
  );
}

import { Icon } from '../ui/Icon';
import { Box } from '../ui/primitives';

/** Lies over the still picture of a video. */
export function PlayMark({ size }: { size: number }) {
  return (
    <Box
      className="items-center justify-center rounded-full bg-black/60"
      style={{ width: size * 2, height: size * 2 }}
    >
      <Icon name="play" size={size} tone="onPicture" />
    </Box>
  );
}

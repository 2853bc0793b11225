import { randomBytes } from 'node:crypto';

/** Pictures as a camera would hand them over. Takes `sharp`, which phone tests load in their own way. */
export const photosMadeWith = (sharp) => ({
  small: () =>
    sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),

  /** About 12 MB, stored 4000 × 3000, with the orientation that means "turn me upright". */
  largeAndSideways: () =>
    sharp(randomBytes(4000 * 3000 * 3), { raw: { width: 4000, height: 3000, channels: 3 } })
      .withMetadata({ orientation: 6 })
      .jpeg({ quality: 93, optimiseCoding: false })
      .toBuffer(),
});

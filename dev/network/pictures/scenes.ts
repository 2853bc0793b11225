import { createRandom } from '../random';

export type Scene = 'sea';

export interface Drawing {
  scene?: Scene;
  seed: string;
  width: number;
  height: number;
}

export function drawScene({ seed, width, height }: Drawing) {
  const hue = createRandom(seed).int(0, 359);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="hsl(${hue},70%,80%)"/>
    <circle cx="50%" cy="60%" r="20%" fill="#fff"/>
    <rect y="60%" width="100%" height="40%" fill="hsl(${hue},50%,40%)"/></svg>`;
}

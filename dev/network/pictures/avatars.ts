import type { User } from '../world/types';
import { drawScene } from './scenes';

export const drawAvatar = (user: User, size: number) =>
  drawScene({ seed: user.handle, width: size, height: size });

import { newId } from './state';
import type { Media, World } from './types';

export type NewMedia = Partial<Omit<Media, 'id' | 'key'>>;

const KEY_PREFIX = { photo: 3, video: 7, animated_gif: 16 };

export function addMedia(world: World, input: NewMedia = {}): Media {
  const id = newId(world);
  const type = input.type ?? 'photo';
  const size = type === 'photo' ? { width: 1600, height: 1000 } : { width: 640, height: 360 };
  const key = `${KEY_PREFIX[type]}_${id}`;
  const media = { id, key, type, seed: String(world.serial), ...size, ...input };
  world.media.set(id, media);
  return media;
}

export const mediaOf = (world: World, owner: { mediaIds: string[] }) =>
  owner.mediaIds.flatMap((id) => world.media.get(id) ?? []);

import type { Media, User, World } from '../world/types';

export const VIDEO = { path: '/ext_tw_video/1/pu/vid/640x360/tide.mp4', durationMs: 4000 };

export function pictureUrl({ url }: World, { id, type, messageId }: Media) {
  if (type !== 'photo') return `${url}/ext_tw_video_thumb/1/pu/img/${id}.jpg`;
  // As on X, a message's photo cannot be fetched from its address, only through the API.
  return messageId
    ? `${url}/1.1/ton/data/dm/${messageId}/${id}/photo.jpg`
    : `${url}/media/${id}.jpg`;
}

export const avatarUrl = ({ url }: World, user: User, size = 'normal') =>
  `${url}/profile_images/${user.id}/avatar_${size}.jpg`;

export const bannerUrl = ({ url }: World, user: User) => `${url}/profile_banners/${user.id}/1`;

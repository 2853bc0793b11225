import type { Media, User, World } from '../world/types';

export const VIDEO = { path: '/ext_tw_video/1/pu/vid/640x360/tide.mp4', durationMs: 4000 };

export const pictureUrl = ({ url }: World, { id, type }: Media) =>
  type === 'photo' ? `${url}/media/${id}.jpg` : `${url}/ext_tw_video_thumb/1/pu/img/${id}.jpg`;

export const avatarUrl = ({ url }: World, user: User, size = 'normal') =>
  `${url}/profile_images/${user.id}/avatar_${size}.jpg`;

export const bannerUrl = ({ url }: World, user: User) => `${url}/profile_banners/${user.id}/1`;

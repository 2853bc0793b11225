const AVATAR = /^(https?:\/\/.+\/profile_images\/.+)_normal(\.\w+)?$/;
const PICTURE = /^https?:\/\/[^/]+\/(?:media|\w+_video_thumb)\/[^?]+$/;

const SIZES = {
  small: { avatar: '200x200', picture: 'small' },
  full: { avatar: '400x400', picture: 'large' },
};

/**
 * The network's copy of a picture at the size that is needed: `small` is at most 680 px and `full`
 * 2048 px. Any other address, such as a local file's, is returned as it is.
 */
export function pictureUrl(url: string, size: keyof typeof SIZES): string {
  if (PICTURE.test(url)) return `${url}?name=${SIZES[size].picture}`;
  return url.replace(AVATAR, `$1_${SIZES[size].avatar}$2`);
}

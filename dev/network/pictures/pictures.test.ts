import sharp from 'sharp';
import { standInForEachTest } from '../../../test/support/standIn';
import { drawScene, SCENES } from './scenes';

const x = standInForEachTest();

async function included(post) {
  x.network.addPost(post);
  const { includes } = await x.home({
    expansions: 'author_id,attachments.media_keys',
    'user.fields': 'profile_image_url,profile_banner_url',
    'media.fields': 'url,preview_image_url,variants',
  });
  return { ...includes.users[0], ...includes.media[0] };
}

async function describePicture(url) {
  const response = await fetch(url);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  if (!response.ok) return response.status;
  const { format, width, height } = await sharp(
    Buffer.from(await response.arrayBuffer()),
  ).metadata();
  return `${format} ${width}x${height}`;
}

test('pictures come in the sizes that X offers, to any origin', async () => {
  const {
    url,
    profile_image_url: avatar,
    profile_banner_url: banner,
  } = await included({ photos: 1 });
  expect(await describePicture(url)).toBe('jpeg 1200x750');
  expect(await describePicture(`${url}?name=large`)).toBe('jpeg 1600x1000');
  expect(await describePicture(`${url}:thumb`)).toBe('jpeg 150x150');
  expect(await describePicture(url.replace('.jpg', '?format=webp&name=small'))).toBe(
    'webp 680x425',
  );
  expect(await describePicture(`${url}?name=huge`)).toBe(404);
  expect(await describePicture(avatar)).toBe('jpeg 48x48');
  expect(await describePicture(avatar.replace('_normal', '_400x400'))).toBe('jpeg 400x400');
  expect(await describePicture(`${banner}/600x200`)).toBe('jpeg 600x200');
  x.network.fail('picture', { status: 404 });
  expect(await describePicture(url)).toBe(404);
});

test('the API allows no other origin', async () => {
  expect((await x.home()).headers.has('access-control-allow-origin')).toBe(false);
});

test('a video has a preview and answers range requests, which iOS needs', async () => {
  const { preview_image_url, variants } = await included({ video: true });
  expect(await describePicture(preview_image_url)).toBe('jpeg 640x360');
  const response = await fetch(variants[0].url, { headers: { range: 'bytes=4-7' } });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test.each(Object.keys(SCENES))('the %s scene varies with its seed', async (scene) => {
  const pixels = (seed) =>
    sharp(Buffer.from(drawScene({ scene, seed, width: 32, height: 20 })))
      .raw()
      .toBuffer();
  expect(await pixels('a')).not.toEqual(await pixels('b'));
});

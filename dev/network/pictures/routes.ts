import type { FastifyInstance, FastifyReply } from 'fastify';
import sharp from 'sharp';
import { Refusal } from '../api/problems';
import type { Query } from '../api/selection';
import { named } from '../routeNames';
import type { World } from '../world/types';
import { drawAvatar } from './avatars';
import { drawScene } from './scenes';
import { VIDEO } from './urls';

type Sizes = Record<string, number | undefined>;
type Get = { Params: Query; Querystring: Query };

/** The longest side of each variant. No picture is enlarged. */
const PICTURE_SIZES: Sizes = {
  thumb: 150,
  '240x240': 240,
  '360x360': 360,
  small: 680,
  '900x900': 900,
  medium: 1200,
  large: 2048,
  '4096x4096': 4096,
  orig: 4096,
};
const AVATAR_SIZES: Sizes = {
  mini: 24,
  normal: 48,
  bigger: 73,
  x96: 96,
  '200x200': 200,
  '400x400': 400,
};
const FORMATS: Record<string, 'jpeg' | 'png' | 'webp'> = { jpg: 'jpeg', png: 'png', webp: 'webp' };

const missing = () => new Refusal(404, '');

export function servePictures(app: FastifyInstance, world: World) {
  async function send(
    reply: FastifyReply,
    source: string | Buffer,
    size: { width: number; height: number },
    extension = 'jpg',
  ) {
    const format = FORMATS[extension];
    if (!format) throw missing();
    const bytes = await sharp(Buffer.from(source))
      .resize(size)
      .toFormat(format, { quality: 88 })
      .toBuffer();
    return reply.type(`image/${format}`).header('cache-control', 'max-age=604800').send(bytes);
  }

  // X takes `a.jpg`, `a.jpg:small`, `a.jpg?name=small` and `a?format=jpg&name=small`.
  for (const path of ['/media/:file', '/ext_tw_video_thumb/1/pu/img/:file']) {
    app.get<Get>(path, named('picture'), ({ params, query }, reply) => {
      const [id = '', extension = query.format, name = query.name] =
        params.file?.split(/[.:]/) ?? [];
      const media = world.media.get(id);
      const longest = PICTURE_SIZES[name ?? 'medium'];
      if (!media || !longest || !extension) throw missing();
      const scale = Math.min(1, longest / Math.max(media.width, media.height));
      const side = (length: number) =>
        name === 'thumb' ? longest : Math.round(length * scale) || 1;
      const size = { width: side(media.width), height: side(media.height) };
      return send(reply, media.upload?.bytes ?? drawScene({ ...media, ...size }), size, extension);
    });
  }

  app.get(VIDEO.path, named('video'), (_request, reply) => reply.sendFile('tide.mp4', __dirname));

  app.get<Get>('/profile_images/:id/:file', named('avatar'), ({ params }, reply) => {
    const user = world.users.get(params.id ?? '');
    const match = /^avatar(?:_(\w+))?\.jpg$/.exec(params.file ?? '');
    const side = match && AVATAR_SIZES[match[1] ?? '400x400'];
    if (!user || !side) throw missing();
    return send(reply, drawAvatar(user, side), { width: side, height: side });
  });

  app.get<Get>('/profile_banners/:id/1/:size?', named('picture'), ({ params }, reply) => {
    const user = world.users.get(params.id ?? '');
    if (!user) throw missing();
    const width = params.size === '600x200' ? 600 : 1500;
    const size = { width, height: width / 3 };
    return send(reply, drawScene({ scene: user.scene, seed: user.handle, ...size }), size);
  });
}

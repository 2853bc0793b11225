import { File } from 'expo-file-system';
import { cacheFile } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Like both phones, turns a picture upright as it loads. */
async function load(source) {
  const sharp = host.require('sharp');
  if (typeof source !== 'string') return sharp(source.pixels, { raw: source.raw });
  return sharp(await new File(source).bytes()).autoOrient();
}

async function render(source, size) {
  const picture = (await load(source)).resize(size);
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const image = {
    width,
    height,
    pixels: data,
    raw: { width, height, channels },
    async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
      const encoded = (await load(image)).toFormat(format, { quality: Math.round(compress * 100) });
      return { uri: cacheFile(await encoded.toBuffer(), format).uri, width, height };
    },
    release() {},
  };
  return image;
}

export const ImageManipulator = {
  manipulate(source) {
    let size;
    const context = {
      resize({ width, height }) {
        size = { width: width ?? undefined, height: height ?? undefined };
        return context;
      },
      renderAsync: () => render(source, size),
      release() {},
    };
    return context;
  },
};

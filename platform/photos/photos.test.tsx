import { choosePhotos, storagePermission } from '@/test/support/native/fakes/imagePicker';
import { photosMadeWith } from '@/test/support/photos';
import { pickPhotos } from '.';

const sharp = host.require('sharp');
const photos = photosMadeWith(sharp);

async function pick(use, ...chosen) {
  const picked = [];
  choosePhotos(...chosen);
  await pickPhotos({ source: 'library', use, most: 2 }, (photo) => picked.push(photo));
  return Promise.all(picked.map(({ bytes }) => sharp(Buffer.from(bytes)).metadata()));
}

test('Case (Images): a 12 MB photo stored on its side comes out upright at 1536 × 2048', async () => {
  expect(await pick('diary', await photos.largeAndSideways())).toMatchObject([
    { width: 1536, height: 2048 },
  ]);
});

test('the diary keeps a photo’s metadata, and the network never gets it', async () => {
  const tagged = await sharp(await photos.small())
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .png()
    .toBuffer();
  const [[kept], [sent]] = [await pick('diary', tagged), await pick('network', tagged)];
  expect([kept.format, kept.exif]).toEqual(['png', expect.anything()]);
  expect([sent.format, sent.exif, sent.width]).toEqual(['jpeg', undefined, 320]);
});

test('a format that other devices could not show becomes a JPEG', async () => {
  const tiff = await sharp(await photos.small())
    .tiff()
    .toBuffer();
  expect(await pick('diary', tiff)).toMatchObject([{ format: 'jpeg' }]);
});

test('cancelling picks nothing, and too many are refused', async () => {
  const photo = await photos.small();
  expect(await pick('diary')).toEqual([]);
  await expect(pick('diary', photo, photo, photo)).rejects.toThrow('tooManyPhotos');
});

test('refusing the storage that an older Android’s camera needs counts as refusing the camera', async () => {
  storagePermission.answer = 'denied';
  const taking = pickPhotos({ source: 'camera', use: 'diary', most: 1 }, jest.fn());
  await expect(taking).rejects.toThrow('cameraDenied');
});

import { savePhoto } from '@/services/diary/annotations';
import { copyPictures } from '@/services/diary/pictures';
import { fetchPost } from '@/services/network/posts';
import { refreshAll } from '@/services/refresh/refresh';
import { collect } from '../support/collections';
import { serversForEachTest } from '../support/device';
import { diaryOf, keep, rowsOf, sync } from '../support/sync';

const servers = serversForEachTest();

const signIn = async (client) => (await servers.device(client).signIn()).context();

test('no diary text or photo reaches the social network', async () => {
  const { network } = servers;
  const [phone, browser] = [await signIn('phone'), await signIn('web')];
  const { post } = await fetchPost(phone, network.addPost({ author: 'ada', text: 'Kiln' }).id);
  await keep(phone, post, 'A private note');
  await savePhoto(phone, { postId: post.id, bytes: new TextEncoder().encode('private pixels') });
  await collect(phone, ['privateterm'], { name: 'Private name' });
  for (const device of [phone, browser]) {
    await sync(device);
    await refreshAll(device, { unattended: true });
  }

  expect(await diaryOf(browser)).toEqual({ Kiln: ['A private note', 'photo'] });
  expect(network.calls('home').length).toBeGreaterThan(0);
  expect(JSON.stringify(network.log)).not.toMatch(/private/i);
});

test('Case (Images): both photos of a post show on a second device after their addresses answer 404', async () => {
  const { network } = servers;
  const [phone, tablet] = [await signIn('phone'), await signIn('phone')];
  const { post } = await fetchPost(phone, network.addPost({ author: 'ada', photos: 2 }).id);
  await keep(phone, post);
  await copyPictures(phone);
  network.fail('picture', { status: 404 });
  await sync(phone, tablet);

  const [{ pictures }] = await rowsOf(tablet, 'entry');
  const shown = pictures.filter(({ key }) => tablet.images.files.has(key)).map(({ url }) => url);
  expect(shown).toEqual(expect.arrayContaining([post.media[0].url, post.media[1].url]));
});

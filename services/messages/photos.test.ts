import sharp from 'sharp';
import { listConversations } from '@/db/messages/read';
import { serversForEachTest } from '@/test/support/device';
import { failureFrom } from '@/test/support/onNetwork';
import { locateMessagePhoto } from './photos';
import { refreshMessages } from './refresh';

const servers = serversForEachTest();

async function receivePhoto(client = 'phone') {
  servers.network.addMessage({ from: 'ben', photo: { width: 64, height: 40 } });
  const device = await servers.device(client).signIn();
  const context = device.context();
  await refreshMessages(context);
  const [{ lastMessage }] = await context.db.read((reader) => listConversations(reader, 1));
  return { device, context, url: lastMessage.media[0].url, files: context.messageImages.files };
}

test.each(['phone', 'web'])(
  "on the %s a message's photo is fetched once, with a token, and leaves at sign-out",
  async (client) => {
    const { device, context, url, files } = await receivePhoto(client);
    expect((await fetch(url)).ok).toBe(false);

    const uri = await locateMessagePhoto(context, url);
    expect(await sharp([...files.values()][0]).metadata()).toMatchObject({ width: 64, height: 40 });
    expect(await locateMessagePhoto(context, url)).toBe(uri);
    expect(servers.network.calls('messagePhoto')).toMatchObject([{ userId: context.user.id }]);

    await device.accounts.signOut();
    expect(files.size).toBe(0);
  },
);

test('the token goes only to the API, whichever host a message names', async () => {
  const { device, context, url } = await receivePhoto();
  const called = [];
  device.link.fetch = async (address) => {
    called.push(new URL(address).origin);
    return new Response('', { status: 503 });
  };
  const elsewhere = url.replace(servers.network.url, 'https://ton.example');
  await failureFrom(locateMessagePhoto(context, elsewhere));
  const open = 'https://pictures.example/dm_gif_preview/1/a.jpg';
  expect(await locateMessagePhoto(context, open)).toBe(open);
  expect(called).toEqual([servers.network.url]);
});

test.each([
  [{ status: 503 }, 'networkFault'],
  [{ body: '<p>Sign in to use this network' }, 'unreadableReply'],
])('a reply of %j is not kept as the photo', async (fault, kind) => {
  const { context, url, files } = await receivePhoto();
  servers.network.fail('messagePhoto', fault);
  expect([await failureFrom(locateMessagePhoto(context, url)), files.size]).toEqual([{ kind }, 0]);
});

import { createRandom } from '@/dev/network/random';
import { FailureError } from '@/lib/failure';
import { conversationBetween } from '@/lib/messages/conversationId';
import { MINUTE } from '@/lib/time';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { draftsOf, press, written } from '@/test/support/outbox';
import { saveDraft } from './drafts';
import { flushOutbox } from './flush';

const SENDS = 1000;
const SEED = process.env.SEED ?? 1;
const x = accountOnNetwork({ rateLimits: false });

/** A phone that loses requests and replies, and can die at any call or any SQL statement. */
async function startUnluckyPhone(random) {
  const disk = x.account.connection;
  const mishaps = { lostRequests: 0, lostReplies: 0, crashes: 0 };
  let onCrash = null;
  const strikes = (mishap, odds) => onCrash && random.chance(odds) && ++mishaps[mishap];
  const mayCrash = (odds) => strikes('crashes', odds) && new Promise(() => onCrash());

  function noAnswer() {
    if (random.chance(0.3)) return new Response('Gateway Timeout', { status: 504 });
    throw new FailureError({ kind: random.pick(['timeout', 'unreachable']) });
  }

  async function launch() {
    const fragile =
      (method) =>
      async (...args) => {
        await mayCrash(0.003);
        return disk[method](...args);
      };
    const connection = { query: fragile('query'), exec: fragile('exec') };
    // An account that has crashed would never finish closing.
    const account = await x.open(undefined, { connection, close() {} });
    const { callNetwork } = account.session;
    account.session.callNetwork = async (...call) => {
      await mayCrash(0.02);
      if (strikes('lostRequests', 0.15)) return noAnswer();
      const response = await callNetwork(...call);
      await mayCrash(0.03);
      return strikes('lostReplies', 0.15) ? noAnswer() : response;
    };
    return account;
  }

  const phone = {
    mishaps,
    account: await launch(),
    async risk(act) {
      const crash = new Promise((resolve) => (onCrash = () => resolve('crash')));
      const outcome = await Promise.race([act(phone.account), crash]);
      onCrash = null;
      if (outcome !== 'crash') return;
      if (disk.raw.inTransaction) await disk.exec('ROLLBACK');
      phone.account = await launch();
      await phone.risk(flushOutbox);
    },
  };
  return phone;
}

test(`${SENDS} sends through lost requests, lost replies and crashes each arrive once`, async () => {
  const random = createRandom(SEED);
  const phone = await startUnluckyPhone(random);
  const targets = [
    {},
    { replyToId: x.network.addPost().id },
    { conversationId: conversationBetween(x.me, x.network.user('ada').id) },
  ];
  const retryAll = async (act) => {
    for (const draft of await draftsOf(phone.account))
      if (!draft.text.startsWith('Unposted')) await act((account) => press(account, draft));
  };

  const meant = [];
  const unposted = [];
  for (let count = 0; count < SENDS; count++) {
    x.time += 2 * MINUTE;
    phone.account.online.set(random.chance(0.9));
    if (random.chance(0.02)) {
      unposted.push(`Unposted ${count}`);
      await saveDraft(phone.account, written(phone.account, unposted.at(-1), random.pick(targets)));
    }
    meant.push(`No. ${count} ${random.pick(['plain', 'R&D <3', '🌊 東京', 'example.com/a/'])}`);
    const draft = written(phone.account, meant.at(-1), random.pick(targets));
    await saveDraft(phone.account, draft);
    await phone.risk((account) => press(account, draft));
    if (random.chance(0.2)) await retryAll(phone.risk);
  }
  x.time += 15 * MINUTE;
  phone.account.online.set(true);
  await retryAll((act) => act(phone.account));

  // The network refuses a repeated post, which would hide a second send. So count what reached it.
  const arrived = [...x.network.calls('createPost'), ...x.network.calls('sendMessage')];
  expect(arrived.map(({ body }) => body.text).sort()).toEqual(meant.sort());
  expect(x.network.postsBy().length + x.network.messages().length).toBe(SENDS);
  expect((await draftsOf(phone.account)).map(({ text }) => text).sort()).toEqual(unposted.sort());
  for (const count of Object.values(phone.mishaps)) expect(count).toBeGreaterThan(100);
}, 180_000);

import { Mutex } from 'async-mutex';
import { failureOf } from '@/lib/failure';
import { createObservable } from '@/lib/observable';
import { quietly } from '@/lib/quietly';
import type { Credentials } from '../session/session';
import { openAccount, type OpenedAccount } from './open';
import { forgetAccount, recallAccount, rememberAccount } from './remembered';
import { createRevocations } from './revocations';
import { createSignIn } from './signIn';
import type { Accounts, AccountState, Device } from './types';

/** Which account is open on this device. Changes to that take turns. */
export function createAccounts(device: Device): Accounts {
  const state = createObservable<AccountState>({ status: 'opening' });
  const turns = new Mutex();
  const revocations = createRevocations(device);
  const signIn = createSignIn(device, revocations.settle);
  let opened: OpenedAccount | null = null;

  const fail = (error: unknown) => state.set({ status: 'failed', failure: failureOf(error) });
  const tellBackend = () => quietly(revocations.settle());

  async function open(account: Credentials | null) {
    if (!account) return state.set({ status: 'signedOut' });
    opened = await openAccount(device, account, () => quietly(lose(account)));
    const { context } = opened;
    const { lost, erased } = account;
    state.set(lost ? { status: 'lost', context, erased } : { status: 'signedIn', context });
  }

  const close: OpenedAccount['close'] = async (remove) => {
    const closing = opened;
    opened = null;
    state.set({ status: 'opening' });
    await closing?.close(remove);
  };

  async function lose(account: Credentials) {
    if (opened?.account !== account) return;
    state.set({ status: 'lost', context: opened.context });
    await turns.runExclusive(async () => {
      await rememberAccount(device, { ...account, lost: true });
      await revocations.owe(account);
    });
  }

  async function launch() {
    // A code lasts 30 seconds, so it is spent before any wait for another tab.
    const fresh = await signIn.resume();
    await device.storageLock.claim(() => {
      state.set({ status: 'waiting' });
      // A waiting tab took the lock while this one was away on the sign-in page.
      if (fresh) device.storageLock.takeOver();
    });
    if (fresh) device.storageLock.keepFiles();
    const remembered = await recallAccount(device);
    await open(fresh?.user.id === remembered?.user.id ? fresh : remembered);
    tellBackend();
  }

  const restore = () =>
    turns.runExclusive(async () => {
      if (!['opening', 'failed'].includes(state.get().status)) return;
      await launch().catch(async (error: unknown) => {
        await device.storageLock.restartAfter(error);
        fail(error);
      });
    });

  const leave = (remove: 'caches' | 'everything', { erased = false } = {}) =>
    turns
      .runExclusive(async () => {
        if (!opened) return;
        const { account } = opened;
        await close(remove);
        await revocations.owe(account);
        // Forgotten, an erased account's diary would open only by a sign-in, which uploads it again.
        if (erased) await rememberAccount(device, { ...account, lost: true, erased });
        else await forgetAccount(device);
      })
      // Welcome follows, or the same account again if a step failed.
      .finally(restore);

  device.link.online.subscribe(tellBackend);
  // A launch in the background may have found the phone locked.
  device.foreground.subscribe(() => {
    if (device.foreground.get()) void restore();
  });

  return {
    state,
    attempt: signIn.attempt,
    restore,
    async signIn() {
      const account = await signIn.start();
      if (!account) return;
      const isSameUser = account.user.id === opened?.account.user.id;
      await turns
        .runExclusive(() => close(isSameUser ? 'nothing' : 'caches').then(() => open(account)))
        .catch(fail);
    },
    signOut: () => leave('caches'),
    deleteLocalData: () => leave('everything'),
    async erase(options) {
      const erasing = opened;
      if (!erasing) return;
      const { eraseFromServer } = await import('./erase');
      await eraseFromServer(erasing.context, options);
      if (opened === erasing) await leave('caches', { erased: true });
    },
    takeOver: () => device.storageLock.takeOver(),
  };
}

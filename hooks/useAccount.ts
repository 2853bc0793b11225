import { createContext, use } from 'react';
import type { Accounts } from '@/services/accounts/types';
import type { AccountContext } from '@/services/context';
import { useObservable } from './useObservable';

export const AccountsProvider = createContext<Accounts | null>(null);
export const OpenAccount = createContext<AccountContext | null>(null);

/** Set while the diary is read after a lost session: it leads back to Welcome. */
export const ReturnToWelcome = createContext<(() => void) | null>(null);

export function provided<T>(value: T | null): T {
  if (!value) throw new Error('Rendered outside its provider');
  return value;
}

export const useAccounts = () => provided(use(AccountsProvider));

export const useAccount = () => provided(use(OpenAccount));

export const useOnline = () => useObservable(useAccount().online);

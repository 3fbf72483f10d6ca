import { createContext, useContext } from "react";

import type { Account } from "./account";
import type { AccountStore } from "./accountStore";

export const AccountStoreContext = createContext<AccountStore | null>(null);

export const AccountContext = createContext<Account | null>(null);

export function useAccountStore(): AccountStore {
  const store = useContext(AccountStoreContext);
  if (!store) throw new Error("useAccountStore was called outside AccountStoreContext.");
  return store;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount was called while no rider is signed in.");
  return account;
}

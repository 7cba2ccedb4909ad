import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Actions, AppStore } from "./createAppStore";
import type { StoreState } from "./state";

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("useAppStore was called outside StoreContext");
  return store;
}

export function useStoreState<T>(selector: (state: StoreState) => T): T {
  return useStore(useAppStore(), selector);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

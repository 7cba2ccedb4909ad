import { createStore, type StoreApi } from "zustand/vanilla";
import type { Services } from "../services/types";
import { createDatabase } from "../storage/database";
import { EMPTY_DATA, type SavedData } from "../storage/savedData";
import { createBackupActions, type BackupActions } from "./backupActions";
import { createHistoryActions, type HistoryActions } from "./historyActions";
import { createPlayActions, type PlayActions } from "./playActions";
import { createResultActions, type ResultActions } from "./resultActions";
import { createSettingsActions, type SettingsActions } from "./settingsActions";
import { createStartActions, type StartActions } from "./startActions";
import { toLoadFailure, type ActionContext, type StoreState } from "./state";
import { createUsageQueue } from "./usageQueue";

export interface Actions
  extends StartActions, PlayActions, ResultActions, HistoryActions, SettingsActions, BackupActions {
  /** Loads everything but the history pages, or tries again after a failure. */
  loadCollections(): Promise<void>;
  /** Retries a failed write. Resolves to whether every change is stored. */
  flushWrites(): Promise<boolean>;
}

export interface AppStore extends Omit<StoreApi<StoreState>, "setState"> {
  actions: Actions;
}

export function createAppStore(services: Services): AppStore {
  const { setState, getState, ...store } = createStore<StoreState>(() => ({
    ...EMPTY_DATA,
    loadStatus: "loading",
    historyStatus: "loading",
    lastFault: null,
  }));
  const database = createDatabase({
    storage: services.storage,
    createId: services.createId,
    onFault: (kind) => setState({ lastFault: { kind } }),
  });

  function commitChanges(changes: Partial<SavedData>): void {
    const state = getState();
    if (state.loadStatus !== "ready") {
      throw new Error(`loadStatus is ${state.loadStatus}, expected ready`);
    }
    database.saveChanges(state, { ...state, ...changes });
    setState(changes);
  }

  const getTimestamp = (): string => services.getCurrentTime().toISOString();
  const context: ActionContext = {
    services,
    database,
    getState,
    setState,
    commitChanges,
    getTimestamp,
  };
  const usageQueue = createUsageQueue(context);
  let isLoadingOrLoaded = false;

  async function loadCollections(): Promise<void> {
    if (isLoadingOrLoaded) return;
    isLoadingOrLoaded = true;
    setState({ loadStatus: "loading" });
    try {
      setState({ ...(await database.loadCollections()), loadStatus: "ready" });
      void usageQueue.flushEvents();
    } catch (error) {
      isLoadingOrLoaded = false;
      setState({ loadStatus: toLoadFailure(error) });
    }
  }

  const actions: Actions = {
    ...createStartActions(context, usageQueue),
    ...createPlayActions(context, usageQueue),
    ...createResultActions(context, usageQueue),
    ...createHistoryActions(context),
    ...createSettingsActions(context),
    ...createBackupActions(context),
    loadCollections,
    flushWrites: database.flushWrites,
  };
  return { ...store, getState, actions };
}

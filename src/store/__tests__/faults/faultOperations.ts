import { encodeRecords } from "../../../storage/records";
import { LAUNCH_KEYS } from "../launchKeys";
import { flushWrites, killStore, relaunchStore } from "./simulation";

const INVALID_RECORDS = [null, 7, "text", {}, { id: "incomplete" }];

export const FAULT_OPERATIONS = {
  flushWrites,

  /** Lets the write queue advance to an arbitrary point. */
  async runMicrotasks(_, random) {
    for (let count = random.pickInteger(1, 30); count > 0; count--) await Promise.resolve();
  },

  failWrites({ store }, random) {
    store.services.storage.stopAfterWrites(random.pickInteger(0, 12));
  },

  async clearFaults({ store }) {
    store.services.storage.clearFaults();
    await store.actions.loadHistory();
  },

  async restartStore(simulation) {
    await relaunchStore(simulation, await killStore(simulation));
  },

  async restartWithFailingWrites(simulation, random) {
    await relaunchStore(simulation, await killStore(simulation), (storage) =>
      storage.stopAfterWrites(random.pickInteger(0, 6))
    );
  },

  async restartWithFailingCollectionRead(simulation, random) {
    const values = await killStore(simulation);
    // A launch does not read a key whose value is in the journal.
    const failingKey = random.pickItem(LAUNCH_KEYS.filter((key) => !values.journal?.includes(key)));
    await relaunchStore(simulation, values, (storage) =>
      storage.failReads((key) => key === failingKey)
    );
    const { actions, getState, services } = simulation.store;
    expect(getState().loadStatus).toBe("readFailed");
    expect(services.storage.writes).toEqual([]);

    services.storage.clearFaults();
    await actions.loadCollections();
    await actions.loadHistory();
  },

  /** Play goes on without the pages until clearFaults or the next restart. */
  async restartWithFailingPageRead(simulation, random) {
    const failingKey = `history.${random.pickInteger(0, 1)}`;
    await relaunchStore(simulation, await killStore(simulation), (storage) =>
      storage.failReads((key) => key === failingKey)
    );
  },

  /** Inserts an invalid or repeated record, which must not affect its neighbors. */
  async restartWithCorruptRecord(simulation, random) {
    const values = await killStore(simulation);
    const keys = Object.keys(values).filter((key) => !/^(journal|corrupt)/.test(key));
    if (keys.length > 0) {
      const key = random.pickItem(keys);
      const { records } = JSON.parse(values[key]);
      const index = random.pickInteger(0, records.length);
      // An undo step has no id, so a repeated one is a valid record.
      const repeatedRecord = key === "undoSteps" ? null : (records[index] ?? null);
      const record = random.pickItem([repeatedRecord, random.pickItem(INVALID_RECORDS)]);
      values[key] = encodeRecords(records.toSpliced(index, 0, record));
    }
    await relaunchStore(simulation, values);
  },
};

import * as fc from "fast-check";
import { createSeededRandom } from "../../../../dev/seededRandom";
import { FAULT_OPERATIONS } from "./faultOperations";
import { assertInvariants, createSimulation } from "./simulation";
import { USER_OPERATIONS } from "./userOperations";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 60);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 1000;

const OPERATIONS = { ...USER_OPERATIONS, ...FAULT_OPERATIONS };
const WEIGHTS = {
  startGame: 5,
  enterScore: 5,
  startRematch: 3,
  finishGame: 3,
  runMicrotasks: 6,
  editScore: 2,
  undoLastStep: 2,
  reopenGame: 2,
  flushWrites: 3,
  clearFaults: 3,
};
const FINAL_STEPS = ["clearFaults", "flushWrites", "restartStore"].map((name) => ({
  name,
  seed: 0,
}));

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))
  ),
  seed: fc.noShrink(fc.nat()),
});

// With 99 archived games, archiving and restoring cross a page boundary.
const archivedGameCountArbitrary = fc.constantFrom(0, 0, 1, 3, 99);

async function runSequence(archivedGameCount, steps) {
  const simulation = await createSimulation(archivedGameCount);
  for (const { name, seed } of [...steps, ...FINAL_STEPS]) {
    await OPERATIONS[name](simulation, createSeededRandom(seed));
    assertInvariants(simulation);
  }
}

test(
  `${SEQUENCE_COUNT} sequences of actions and faults lose no stored change and repeat no game`,
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: "max" });

    await fc.assert(fc.asyncProperty(archivedGameCountArbitrary, stepsArbitrary, runSequence), {
      seed: 1,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
    });
  },
  TIMEOUT_MS
);

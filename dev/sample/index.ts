import { registerApp } from "../../src/startup/registerApp";
import { preserveCoveredScreenLayout } from "../browserLayout";
import { devServices } from "../devServices";
import { createMemoryStorage } from "../memoryStorage";
import { createSampleValues } from "../sampleGames";

const values = createSampleValues({ gameCount: 60, seed: 1, now: new Date(), hasActiveGame: true });

preserveCoveredScreenLayout();
registerApp({
  ...devServices,
  storage: createMemoryStorage(values),
  // The phone's widget keeps describing the real game.
  widget: { publishSnapshot: () => Promise.resolve() },
});

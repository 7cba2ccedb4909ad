import { Platform } from "react-native";
import { platformServices } from "../src/services/platformServices";
import type { Services } from "../src/services/types";
import { createDelayedAdGate } from "./adGates";
import { preserveCoveredScreenLayout } from "./browserLayout";
import { browserServices } from "./browserServices";

const AD_DELAY_MS = 300;

const isBrowser = Platform.OS === "web";
if (isBrowser) preserveCoveredScreenLayout();

export const devServices: Services = {
  ...platformServices,
  ...(isBrowser ? browserServices : {}),
  adGate: createDelayedAdGate(AD_DELAY_MS),
};

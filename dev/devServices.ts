import { Platform } from "react-native";
import { platformServices } from "../src/services/platformServices";
import type { Services } from "../src/services/types";
import { createDelayedAdGate } from "./adGates";
import { browserServices } from "./browserServices";

const AD_DELAY_MS = 300;

export const devServices: Services = {
  ...platformServices,
  ...(Platform.OS === "web" ? browserServices : {}),
  adGate: createDelayedAdGate(AD_DELAY_MS),
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Share } from "react-native";
import { noopAdGate } from "./adGate";
import { nativeBackupFiles } from "./backupFiles";
import type { Services } from "./types";
import { rejectingUsageSink } from "./usageSink";
import { nativeWidget } from "./widget";

export const platformServices: Services = {
  storage: AsyncStorage,
  adGate: noopAdGate,
  usageSink: rejectingUsageSink,
  widget: nativeWidget,
  backupFiles: nativeBackupFiles,
  async shareText(message) {
    await Share.share({ message });
  },
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};

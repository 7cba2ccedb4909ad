import { requireOptionalNativeModule } from "expo";

import type { Widget, WidgetSnapshot } from "./types";

/** Implemented for iOS and Android in modules/home-widget. */
interface HomeWidgetModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
}

export const nativeWidget: Widget = {
  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    // The module is null in a runtime without the app's own native code, such as Expo Go.
    const homeWidgetModule = requireOptionalNativeModule<HomeWidgetModule>("HomeWidget");
    await homeWidgetModule?.publishSnapshot(JSON.stringify(snapshot));
  },
};

import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { formatRuleSetAndRound } from "../i18n/gameText";
import { NEW_GAME_URL, SHEET_URL } from "../navigation/linking";
import type { Widget, WidgetSnapshot } from "../services/types";
import { useStoreState } from "../store/hooks";
import { selectActiveGame } from "../store/selectors";

async function tryPublishSnapshot(widget: Widget, snapshot: WidgetSnapshot): Promise<void> {
  try {
    await widget.publishSnapshot(snapshot);
  } catch {
    // An outdated widget is harmless: its link is resolved against the store when it is opened.
  }
}

/** Publishes a snapshot once the store has loaded, and again whenever its text changes. */
export function useWidgetPublisher(widget: Widget): void {
  const { t } = useTranslation();
  const isLoaded = useStoreState((state) => state.loadStatus === "ready");
  const gameText = useStoreState((state) => {
    const game = selectActiveGame(state);
    return game && formatRuleSetAndRound(t, game);
  });
  const hasActiveGame = gameText !== null;
  const title = t(hasActiveGame ? "widget.resume" : "common.newGame");
  const subtitle = gameText ?? t("common.appName");

  useEffect(() => {
    if (!isLoaded) return;
    const url = hasActiveGame ? SHEET_URL : NEW_GAME_URL;
    void tryPublishSnapshot(widget, { title, subtitle, url, hasActiveGame });
  }, [widget, isLoaded, title, subtitle, hasActiveGame]);
}

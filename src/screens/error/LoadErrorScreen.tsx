import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadState } from "../../components/LoadState";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useActions } from "../../store/hooks";
import type { LoadFailure } from "../../store/state";

/** status is "loading" while "Try again" runs. */
export function LoadErrorScreen({ status }: { status: "loading" | LoadFailure }): ReactNode {
  const { t } = useTranslation();
  const { loadCollections } = useActions();
  return (
    <Screen>
      <ScreenScrollView>
        <LoadState status={status} failureTitle={t("errors.loadTitle")} onRetry={loadCollections} />
      </ScreenScrollView>
    </Screen>
  );
}

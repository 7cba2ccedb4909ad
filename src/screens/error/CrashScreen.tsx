import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState, IconIllustration } from "../../components/EmptyState";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useStoreState } from "../../store/hooks";
import { selectActiveGame } from "../../store/selectors";

interface CrashScreenProps {
  onResume(): void;
  onGoHome(): void;
}

export function CrashScreen({ onResume, onGoHome }: CrashScreenProps): ReactNode {
  const { t } = useTranslation();
  const hasActiveGame = useStoreState(selectActiveGame) !== null;
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconIllustration icon="error-outline" />}
          title={t("errors.crashTitle")}
          message={t("errors.crashMessage")}
        >
          {hasActiveGame && (
            <Button icon="play-arrow" label={t("home.resume")} onPress={onResume} />
          )}
          <Button
            variant={hasActiveGame ? "outlined" : "primary"}
            icon="home"
            label={t("common.home")}
            onPress={onGoHome}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackHeader, TabHeader } from "../../components/headers";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useStoreState } from "../../store/hooks";
import { RulesContent } from "./RulesContent";

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const lastRuleSet = useStoreState((state) => state.currentGame?.ruleSet ?? "classic");
  return (
    <Screen isTab>
      <TabHeader title={t("tabs.Rules")} />
      <RulesContent key={lastRuleSet} initialRuleSet={lastRuleSet} />
    </Screen>
  );
}

/** The rules on top of the Sheet, where Back returns to the game. */
export function GameRulesScreen({ route }: ScreenProps<"GameRules">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("tabs.Rules")} />
      <RulesContent initialRuleSet={route.params.ruleSet} />
    </Screen>
  );
}

import { Fragment, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BoxExample } from "../../components/BoxExample";
import { ListCard } from "../../components/Card";
import { RuleSetSelector } from "../../components/RuleSetSelector";
import { ScreenScrollView } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import { RULE_SET_IDS, RULE_SETS, type RuleSetId } from "../../game/ruleSets";
import { BONUS_THRESHOLD } from "../../game/score";
import { spacing } from "../../theme/tokens";

const SECTIONS = ["upper", "lower"] as const;

function Rule({
  title,
  text,
  children,
}: PropsWithChildren<{ title: string; text: string }>): ReactNode {
  return (
    <View style={styles.rule}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function RulesContent({ initialRuleSet }: { initialRuleSet: RuleSetId }): ReactNode {
  const { t } = useTranslation();
  const [ruleSet, setRuleSet] = useState(initialRuleSet);
  const { boxes, bonus, hasExtraFives } = RULE_SETS[ruleSet];
  return (
    <>
      <RuleSetSelector options={RULE_SET_IDS} value={ruleSet} onChange={setRuleSet} />
      <ScreenScrollView>
        <SectionHeading title={t("rules.basics")} />
        <ListCard>
          <Rule
            title={t("rules.turnTitle")}
            text={t("rules.turnText", { roundCount: boxes.length })}
          />
          {bonus === null ? (
            <Rule title={t("rules.noBonusTitle")} text={t("rules.noBonusText")} />
          ) : (
            <Rule
              title={t("rules.bonusTitle")}
              text={t("rules.bonusText", { bonus, threshold: BONUS_THRESHOLD })}
            />
          )}
          {hasExtraFives && (
            <Rule title={t("rules.extraFiveTitle")} text={t("rules.extraFiveText")} />
          )}
          {hasExtraFives && <Rule title={t("rules.jokerTitle")} text={t("rules.jokerText")} />}
        </ListCard>
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <SectionHeading title={t(`rules.${section}`)} />
            <ListCard>
              {boxes
                .filter((box) => box.section === section)
                .map((box) => (
                  <Rule
                    key={box.key}
                    title={t(`boxes.${box.key}`)}
                    text={t(`scoringRules.${box.ruleKey}`)}
                  >
                    <BoxExample box={box} />
                  </Rule>
                ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { gap: spacing.sm, paddingVertical: spacing.md },
});

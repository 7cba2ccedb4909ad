import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getAt } from "../../game/arrays";
import type { BoxDef, RuleSetId } from "../../game/ruleSets";
import { computeTotals } from "../../game/score";
import type { Sheet } from "../../game/types";
import { createThemedStyles } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { ColumnScrollView } from "./ColumnScrollView";
import { computeGridLayout, type GridLayout } from "./gridLayout";
import { GridText } from "./GridText";
import { LabelColumn } from "./LabelColumn";
import { PinnedRow } from "./PinnedRow";
import { PlayerColumn, type ColumnHandlers } from "./PlayerColumn";
import { PlayerHeader } from "./PlayerHeader";
import { TotalCell } from "./TotalCell";

const GRID_MARGIN = spacing.sm;

/** Without onCellPress the grid is read-only. A handler that changes re-renders every column. */
interface ScoreGridProps extends ColumnHandlers {
  sheet: Sheet;
  /** The content above the labels. */
  corner: ReactNode;
  onBoxPress(box: BoxDef): void;
  onPlayerPress?: (playerIndex: number) => void;
}

function useGridLayout(ruleSet: RuleSetId, playerCount: number, isEditable: boolean): GridLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right - 2 * GRID_MARGIN;
  return useMemo(
    () => computeGridLayout({ ruleSet, playerCount, width, fontScale, isEditable }),
    [ruleSet, playerCount, width, fontScale, isEditable]
  );
}

export function ScoreGrid({
  sheet,
  corner,
  onBoxPress,
  onPlayerPress,
  onCellPress,
  onExtraFiveStep,
}: ScoreGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ruleSet, playerIds, playerNames, columns } = sheet;
  const isEditable = onCellPress !== undefined;
  const layout = useGridLayout(ruleSet, playerIds.length, isEditable);
  const scrollOffset = useSharedValue(0);

  const { labelWidth, columnWidth } = layout;
  const pinnedRowProps = { labelWidth, contentWidth: columnWidth * columns.length, scrollOffset };
  const activeIndex = isEditable ? sheet.activeIndex : null;
  const totals = computeTotals(sheet);
  const topTotal = Math.max(...totals);

  return (
    <View style={[styles.grid, { maxHeight: layout.maxHeight }]}>
      <PinnedRow
        label={corner}
        style={[styles.header, { height: layout.headerHeight }]}
        {...pinnedRowProps}
      >
        {playerIds.map((playerId, index) => (
          <PlayerHeader
            key={playerId}
            playerId={playerId}
            playerIndex={index}
            name={getAt(playerNames, index)}
            width={columnWidth}
            isActive={index === activeIndex}
            onPress={onPlayerPress}
          />
        ))}
      </PinnedRow>

      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.body}>
        <LabelColumn
          ruleSet={ruleSet}
          layout={layout}
          activeColumn={isEditable ? columns[sheet.activeIndex] : undefined}
          onBoxPress={onBoxPress}
        />
        <ColumnScrollView layout={layout} activeIndex={activeIndex} scrollOffset={scrollOffset}>
          {playerIds.map((playerId, index) => (
            <PlayerColumn
              key={playerId}
              ruleSet={ruleSet}
              layout={layout}
              playerIndex={index}
              playerName={getAt(playerNames, index)}
              column={getAt(columns, index)}
              isActive={index === activeIndex}
              onCellPress={onCellPress}
              onExtraFiveStep={onExtraFiveStep}
            />
          ))}
        </ColumnScrollView>
      </ScrollView>

      <PinnedRow
        label={<GridText variant="score">{t("grid.total")}</GridText>}
        style={[styles.footer, { height: layout.footerHeight }]}
        {...pinnedRowProps}
      >
        {totals.map((total, index) => (
          <TotalCell
            key={playerIds[index]}
            name={getAt(playerNames, index)}
            total={total}
            width={columnWidth}
            isActive={index === activeIndex}
            isLeading={total === topTotal && total > 0}
          />
        ))}
      </PinnedRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flex: 1,
    marginHorizontal: GRID_MARGIN,
    marginBottom: spacing.xs,
    borderRadius: 20,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  body: { flexGrow: 1, flexDirection: "row" },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MenuRow, type MenuRowProps } from "../../components/MenuRow";
import { useActions, useStoreState } from "../../store/hooks";
import { createThemedStyles } from "../../theme/theme";
import { MOTION_DURATION_MS, radius } from "../../theme/tokens";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<MenuRowProps, "icon" | "label" | "hint"> {
  setting: "autoTurn" | "keepAwake" | "analyticsConsent";
}

/** A boolean setting. The whole row is the switch. */
export function SwitchRow({ setting, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { updateSettings } = useActions();
  const isOn = useStoreState((state) => state.settings[setting]);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => updateSettings({ [setting]: !isOn })}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));

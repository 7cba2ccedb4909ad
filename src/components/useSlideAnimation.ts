import { useEffect, useState } from "react";
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../theme/tokens";

export const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

// Starting partly in view makes the tap that opens the sheet show in the next frame.
const INITIAL_PROGRESS = 0.25;

interface SlideAnimation {
  /** 0 is off screen and 1 is fully in view. */
  progress: SharedValue<number>;
  /** Follows isOpen once the slide has ended. */
  hasOpened: boolean;
}

export function useSlideAnimation(isOpen: boolean): SlideAnimation {
  const progress = useSharedValue(useReducedMotion() ? 1 : INITIAL_PROGRESS);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
    // A timer, not the animation's callback, so that the delay also holds under Reduce Motion.
    const timer = setTimeout(() => setHasOpened(isOpen), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  return { progress, hasOpened };
}

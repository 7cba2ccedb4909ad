import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  type SharedValue,
} from "react-native-reanimated";
import { computeRevealOffset, type GridLayout } from "./gridLayout";

interface ColumnScrollViewProps extends PropsWithChildren {
  layout: GridLayout;
  activeIndex: number | null;
  scrollOffset: SharedValue<number>;
}

/** Scrolls the columns, writes its position to scrollOffset and keeps activeIndex in view. */
export function ColumnScrollView({
  layout,
  activeIndex,
  scrollOffset,
  children,
}: ColumnScrollViewProps): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isMotionReduced = useReducedMotion();
  // scrollTo has no effect before the content has a size.
  const [contentWidth, setContentWidth] = useState(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));

  useEffect(() => {
    if (activeIndex === null || contentWidth === 0 || !layout.hasHiddenColumns) return;
    const x = computeRevealOffset(layout, activeIndex, scrollOffset.get());
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeIndex, contentWidth, layout, isMotionReduced, scrollOffset, scrollViewRef]);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={layout.hasHiddenColumns}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      onScroll={handleScroll}
    >
      {children}
    </Animated.ScrollView>
  );
}

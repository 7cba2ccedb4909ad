import { useCallback, useState } from "react";

interface OverlayState<T> {
  /** Stays set after closing, so that a BottomSheet can slide out. */
  content: T | null;
  isOpen: boolean;
  /** Changes on each opening. As a React key, it gives each opening fresh state. */
  key: number;
}

interface Overlay<T> extends OverlayState<T> {
  openOverlay(content: T): void;
  closeOverlay(): void;
}

/** The state of a screen's one overlay. */
export function useOverlay<T>(): Overlay<T> {
  const [state, setState] = useState<OverlayState<T>>({ content: null, isOpen: false, key: 0 });
  const openOverlay = useCallback(
    (content: T) => setState(({ key }) => ({ content, isOpen: true, key: key + 1 })),
    []
  );
  const closeOverlay = useCallback(
    () => setState((previous) => ({ ...previous, isOpen: false })),
    []
  );
  return { ...state, openOverlay, closeOverlay };
}

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { DoubleTapGuard } from "../DoubleTapGuard";
import { Touchable } from "../Touchable";

jest.useFakeTimers();

function renderAndPress({
  ignoresDoubleTap = true,
  nativeEvent = { pageX: 120, pageY: 480 },
} = {}) {
  render(
    <DoubleTapGuard>
      <Touchable ignoresDoubleTap={ignoresDoubleTap} onPress={() => {}} />
    </DoubleTapGuard>
  );
  fireEvent.press(screen.getByRole("button"), { nativeEvent });
}

/** The style of the view that covers the control, or undefined without one. */
function getGuardStyle() {
  const [, guard] = [screen.toJSON()].flat();
  return StyleSheet.flatten(guard?.props.style);
}

test("a press covers its own position", () => {
  renderAndPress();

  expect(getGuardStyle()).toMatchObject({ position: "absolute", left: 120, top: 480 });
});

test("the position is uncovered within half a second", () => {
  renderAndPress();

  act(() => jest.advanceTimersByTime(500));

  expect(getGuardStyle()).toBeUndefined();
});

test("a press without a position covers nothing", () => {
  renderAndPress({ nativeEvent: {} });

  expect(getGuardStyle()).toBeUndefined();
});

test("a control without ignoresDoubleTap covers nothing", () => {
  renderAndPress({ ignoresDoubleTap: false });

  expect(getGuardStyle()).toBeUndefined();
});

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../../src/App";
import { buildStoredValues } from "../../builders";
import { createFaultyStorage } from "../../faultyStorage";
import { createTestServices } from "../../testServices";
import { resetPhone } from "./phone";
import { waitUntilIdle } from "./time";

type Name = string | RegExp;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useFakeTimers();
  resetPhone();
});

/** data takes the options of buildStoredValues. */
export function createServices(data = {}, overrides = {}) {
  const storage = createFaultyStorage(buildStoredValues(data));
  return createTestServices({ storage, ...overrides });
}

/** Resolves to services once the app has loaded. */
export async function launchApp(services) {
  render(<App services={services} />);
  await waitUntilIdle();
  return services;
}

export function renderApp(data = {}, serviceOverrides = {}) {
  return launchApp(createServices(data, serviceOverrides));
}

/** Ends the app without notice and launches it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Tries the label first, because a role query with a name is slow on the score grid. */
function getControl(role: string, name: Name) {
  const matches = screen.queryAllByLabelText(name).filter(({ props }) => props.role === role);
  return matches.length === 1 ? matches[0] : screen.getByRole(role, { name });
}

export function getButton(name: Name) {
  return getControl("button", name);
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

/** The accessible labels that match pattern, in reading order. */
export function listLabels(pattern: RegExp) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

export function listPickerValues() {
  return listLabels(/^\d+(, Scratch)?$/).map((label) => parseInt(label, 10));
}

export function expectHomeScreen() {
  expect(getHeading("Fivefold")).toBeOnTheScreen();
}

/** Expects the Sheet, with the turn on the player called name. */
export function expectTurn(name: string) {
  expect(listLabels(/’s turn$/)).toEqual([`${name}’s turn`]);
}

async function pressControl(role: string, name: Name) {
  fireEvent.press(getControl(role, name));
  await waitUntilIdle();
}

export const pressButton = (name: Name) => pressControl("button", name);
// Tabs have the button role on iOS, which is the platform of the Jest preset.
export const openTab = pressButton;
export const selectOption = (name: Name) => pressControl("radio", name);
export const toggleSwitch = (name: Name) => pressControl("switch", name);

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressButton(name);
}

/** Both presses arrive before React renders the result of the first. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilIdle();
}

export function getNameField() {
  return screen.getByLabelText("Player name");
}

export function typeName(name: string) {
  fireEvent.changeText(getNameField(), name);
}

export async function addPlayers(...names: string[]) {
  for (const name of names) {
    typeName(name);
    await pressButton("Add");
  }
}

export function openPicker(playerName: string, boxName: string) {
  return pressButton(new RegExp(`^${playerName}, ${boxName}, `));
}

export async function enterScore(playerName: string, boxName: string, value: number) {
  await openPicker(playerName, boxName);
  await pressButton(value === 0 ? "0, Scratch" : `${value}`);
}

export function finishGameEarly() {
  return pressButtons("More", "Finish now", "Finish now");
}

export function abandonGame() {
  return pressButtons("More", "Abandon", "Abandon");
}

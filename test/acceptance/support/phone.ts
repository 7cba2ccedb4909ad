import { act } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useLocales } from "expo-localization";
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Linking,
  Platform,
  ScrollView,
  useColorScheme,
} from "react-native";
import { create } from "zustand";

import { waitUntilIdle } from "./time";

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const DEFAULT_PREFERENCES = { colorScheme: "light", languageCode: "en" };

const usePreferences = create(() => DEFAULT_PREFERENCES);
const appStateListeners = new Set();
const backListeners = new Set();
const linkListeners = new Set();
const keepAwakeTags = new Set();

function usePhoneColorScheme() {
  return usePreferences().colorScheme;
}

function usePhoneLocales() {
  return [{ languageCode: usePreferences().languageCode }];
}

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Connects the mocked system APIs to a simulated iPhone with default settings. */
export function resetPhone() {
  setWindow();
  usePreferences.setState(DEFAULT_PREFERENCES);
  useColorScheme.mockImplementation(usePhoneColorScheme);
  useLocales.mockImplementation(usePhoneLocales);
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  captureListeners(Linking, linkListeners);
  Linking.getInitialURL.mockResolvedValue(null);
  Haptics.impactAsync.mockResolvedValue();
  Haptics.notificationAsync.mockResolvedValue();
  // Reanimated observes scrolling through a view tag, which the preset's ScrollView mock lacks.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  keepAwakeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => keepAwakeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => keepAwakeTags.delete(tag));
}

/** Call before rendering. Takes width, height and fontScale. */
export function setWindow(overrides = {}) {
  const window = { ...DEFAULT_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}

/** Call before rendering. Changes Platform.OS only: modules still resolve to their iOS files. */
export function simulateAndroid() {
  jest.replaceProperty(Platform, "OS", "android");
}

/** Takes colorScheme and languageCode. */
export async function setPhonePreferences(preferences) {
  await act(async () => usePreferences.setState(preferences));
}

export async function setAppStatus(status: "active" | "background") {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await waitUntilIdle();
}

export async function openLink(url: string) {
  act(() => linkListeners.forEach((listener) => listener({ url })));
  await waitUntilIdle();
}

/** Calls the newest listener first, until one returns true, as Android's BackHandler does. */
export async function pressSystemBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await waitUntilIdle();
}

export function isScreenKeptAwake() {
  return keepAwakeTags.size > 0;
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];
}

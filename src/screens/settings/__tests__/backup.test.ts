import { screen } from "@testing-library/react-native";

import {
  doublePressButton,
  getButton,
  getHeading,
  listLabels,
  openTab,
  pressButton,
  pressButtons,
  pressSystemBack,
  renderApp,
  renderAppWithFailingRead,
  renderAppWithSlowRead,
  resolveAfter,
  simulateAndroid,
} from "../../../../test/acceptance/support";
import { buildFinishedGames, buildPlayers } from "../../../../test/builders";
import { createPickedFile, TEST_START_TIME } from "../../../../test/testServices";
import { encodeBackup, MAX_BACKUP_BYTES } from "../../../storage/backup";

const WRITE_DELAY_MS = 1000;
const players = buildPlayers(["Ana", "Ben"]);
const finishedGames = buildFinishedGames(3);

function buildBackupText(games = finishedGames) {
  return encodeBackup({ players, games }, TEST_START_TIME);
}

async function renderSettings(data = {}) {
  const services = await renderApp(data);
  await pressButton("Settings");
  return services;
}

async function pickBackup({ backupFiles }, file = createPickedFile(buildBackupText())) {
  backupFiles.pickFile.mockResolvedValueOnce(file);
  await pressButton("Restore a backup");
}

describe("Save a backup", () => {
  test("saves the players and games, and confirms it", async () => {
    const { backupFiles } = await renderSettings({ players, finishedGames });

    await pressButton("Save a backup");

    const [, text] = backupFiles.saveFile.mock.lastCall;
    expect(JSON.parse(text)).toMatchObject({ players, games: finishedGames });
    expect(screen.getByText("Backup saved.")).toBeOnTheScreen();
  });

  test("confirms nothing when the picker is canceled", async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.saveFile.mockResolvedValue(false);

    await pressButton("Save a backup");

    expect(getHeading("Settings")).toBeOnTheScreen();
    expect(screen.queryByText("Backup saved.")).not.toBeOnTheScreen();
  });

  test("reports a file that cannot be written", async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.saveFile.mockRejectedValue(new Error("directory is read-only"));

    await pressButton("Save a backup");

    expect(screen.getByText(/The file couldn’t be written/)).toBeOnTheScreen();
  });
});

describe("Restore a backup", () => {
  test("first says what it will add", async () => {
    await pickBackup(await renderSettings());

    expect(screen.getByText(/^It adds 3 games and 2 players\./)).toBeOnTheScreen();
  });

  test("writes nothing when the preview is canceled", async () => {
    const services = await renderSettings();
    await pickBackup(services);

    await pressButton("Cancel");

    expect(services.storage.writes).toEqual([]);
  });

  test("adds the games to History", async () => {
    await pickBackup(await renderSettings());

    await pressButton("Restore");
    expect(screen.getByText("Added 3 games and 2 players.")).toBeOnTheScreen();

    await pressButtons("OK", "Back");
    await openTab("History");
    expect(listLabels(/^Ana won/)).toHaveLength(3);
  });

  test("shows progress, which Android's back action does not dismiss", async () => {
    simulateAndroid();
    const services = await renderSettings();
    await pickBackup(services, createPickedFile(buildBackupText(buildFinishedGames(150))));
    const { setItem } = services.storage;
    services.storage.setItem = async (key, value) => {
      if (key === "history.1") await resolveAfter(WRITE_DELAY_MS);
      await setItem(key, value);
    };

    await pressButton("Restore");
    await pressSystemBack();

    expect(screen.getByText("100 of 150")).toBeOnTheScreen();
  });

  test("restores once on a double tap", async () => {
    await pickBackup(await renderSettings());

    await doublePressButton("Restore");
    await pressButtons("OK", "Back");
    await openTab("History");

    expect(listLabels(/^Ana won/)).toHaveLength(3);
  });

  test("has nothing to add the second time", async () => {
    const services = await renderSettings();
    await pickBackup(services);
    await pressButtons("Restore", "OK");

    await pickBackup(services);

    expect(getHeading("Nothing to add")).toBeOnTheScreen();
  });

  test("counts the invalid games that it skips", async () => {
    const text = buildBackupText([...finishedGames, { id: "invalid" }]);

    await pickBackup(await renderSettings(), createPickedFile(text));

    expect(screen.getByText(/1 damaged game in the file is skipped\.$/)).toBeOnTheScreen();
  });

  test("counts the invalid players that it skips", async () => {
    const backup = { ...JSON.parse(buildBackupText(finishedGames)), players: [{ id: "invalid" }] };

    await pickBackup(await renderSettings(), createPickedFile(JSON.stringify(backup)));

    expect(screen.getByText(/1 damaged player entry in the file is skipped\.$/)).toBeOnTheScreen();
  });

  test("returns to Settings when the picker is canceled", async () => {
    await pickBackup(await renderSettings(), null);

    expect(getHeading("Settings")).toBeOnTheScreen();
  });

  test.each([
    ["an empty", createPickedFile(""), /is empty/],
    ["a truncated", createPickedFile(buildBackupText().slice(0, -20)), /incomplete or damaged/],
    ["a foreign", createPickedFile('{"notes":[]}'), /isn’t a Fivefold backup/],
    ["a newer", createPickedFile('{"format":"fivefold-backup","version":2}'), /newer Fivefold/],
    ["an oversized", { byteCount: MAX_BACKUP_BYTES + 1 }, /over 50 MB/],
    [
      "an unreadable",
      { byteCount: 1, readText: () => Promise.reject(new Error("read failed")) },
      /couldn’t be read/,
    ],
  ])("names the cause for %s file and writes nothing", async (_title, file, expectedMessage) => {
    const services = await renderSettings();

    await pickBackup(services, file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.storage.writes).toEqual([]);
  });

  test("reports a failed write", async () => {
    const services = await renderSettings();
    await pickBackup(services);
    services.storage.failWrites();

    await pressButton("Restore");

    expect(screen.getByText(/couldn’t store everything/)).toBeOnTheScreen();
  });
});

test("backup and restore are disabled while the history loads", async () => {
  await renderAppWithSlowRead("history.0");

  await pressButton("Settings");

  expect(getButton("Save a backup")).toBeDisabled();
  expect(getButton("Restore a backup")).toBeDisabled();
});

test("Try again enables backup after the history failed to load", async () => {
  const { storage } = await renderAppWithFailingRead("history.0");
  await pressButton("Settings");
  expect(getButton("Save a backup")).toBeDisabled();

  storage.clearFaults();
  await pressButton("Try again");

  expect(getButton("Save a backup")).toBeEnabled();
});

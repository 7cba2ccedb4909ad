import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const SOURCE_ROOT = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins", "targets"];

/** A temporary copy of the project. The functions below resolve relative paths against it. */
export const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "fivefold-prebuild-"));

function runExpoExecutable(executableName: "cli" | "autolinking", args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executableName}`), ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

export function generateProject(): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(SOURCE_ROOT, input), resolvePath(input), { recursive: true });
  }
  fs.symlinkSync(path.join(SOURCE_ROOT, "node_modules"), resolvePath("node_modules"), "junction");
  runExpoExecutable("cli", ["prebuild", "--no-install", "--platform", "all"]);
}

export function deleteProject(): void {
  fs.rmSync(projectRoot, { recursive: true, force: true });
}

export function resolvePath(filePath: string): string {
  return path.resolve(projectRoot, filePath);
}

function hasFile(filePath: string): boolean {
  return fs.existsSync(resolvePath(filePath));
}

export function readText(filePath: string): string {
  return fs.readFileSync(resolvePath(filePath), "utf8");
}

/** Returns the paths under `directory`, at any depth, that end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true, encoding: "utf8" })
    .filter((entry) => entry.endsWith(suffix))
    .map((entry) => path.join(directory, entry))
    .sort();
}

/** Returns the distinct matches of the global `pattern` in all `filePaths`, sorted. */
export function findMatches(filePaths: string[], pattern: RegExp): string[] {
  return [
    ...new Set(filePaths.flatMap((filePath) => readText(filePath).match(pattern) ?? [])),
  ].sort();
}

interface AppleAutolinking {
  modules: { modules: { class: string }[] }[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface AndroidAutolinking {
  modules: { projects: AndroidProject[] }[];
}

interface ReactNativeAutolinking {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Result>(command: string, platform: "apple" | "android"): Result {
  return JSON.parse(runExpoExecutable("autolinking", [command, "--platform", platform, "--json"]));
}

function listAndroidProjects(): AndroidProject[] {
  const { modules } = runAutolinking<AndroidAutolinking>("resolve", "android");
  return modules.flatMap((library) => library.projects);
}

export function listAppleModuleClasses(): string[] {
  const { modules } = runAutolinking<AppleAutolinking>("resolve", "apple");
  return modules.flatMap((library) => library.modules).map((expoModule) => expoModule.class);
}

export function listAndroidModuleClasses(): string[] {
  return listAndroidProjects()
    .flatMap((project) => project.modules)
    .map((expoModule) => expoModule.classifier);
}

/** Returns the manifest paths of all autolinked Expo modules and React Native libraries. */
export function listAndroidLibraryManifests(): string[] {
  const { dependencies } = runAutolinking<ReactNativeAutolinking>("react-native-config", "android");
  const libraries = Object.values(dependencies).map((library) => library.platforms.android);
  return [...listAndroidProjects(), ...libraries]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(hasFile);
}

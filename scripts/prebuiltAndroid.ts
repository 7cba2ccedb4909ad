import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { findMatches, listFiles, resolvePath } from "./prebuiltProject";

export const MODULE_DIRECTORY = "modules/home-widget/android/src/main";
export const MODULE_MANIFEST = `${MODULE_DIRECTORY}/AndroidManifest.xml`;
const MODULE_RESOURCES = `${MODULE_DIRECTORY}/res`;

export function readManifest(filePath: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(resolvePath(filePath));
}

/** Returns the permissions of a manifest whose tools:node attribute equals `mergeRule`. */
export async function listPermissions(manifestPath: string, mergeRule: string): Promise<string[]> {
  const { manifest } = await readManifest(manifestPath);
  return (manifest["uses-permission"] ?? [])
    .filter((permission) => permission.$["tools:node"] === mergeRule)
    .map((permission) => permission.$["android:name"]);
}

/** Returns each `@type/name` in XML and each `R.type.name` in Kotlin as `type/name`. */
export function listReferencedResources(): string[] {
  const xmlReferences = findMatches(listFiles(MODULE_DIRECTORY, ".xml"), /(?<="@)\w+\/\w+/g);
  const kotlinReferences = findMatches(
    listFiles(MODULE_DIRECTORY, ".kt"),
    /(?<=[^.\w]R\.)\w+\.\w+/g
  );
  const references = [...xmlReferences, ...kotlinReferences.map((name) => name.replace(".", "/"))];
  return [...new Set(references)].sort();
}

export function listValueNames(valuesFile: string): string[] {
  return findMatches([`${MODULE_RESOURCES}/${valuesFile}`], /(?<= name=")\w+/g);
}

/** Returns the resources of the module's default configuration as `type/name`. */
export function listDefinedResources(): string[] {
  const fileResources = ["drawable", "layout", "xml"].flatMap((type) =>
    listFiles(`${MODULE_RESOURCES}/${type}`, ".xml").map(
      (filePath) => `${type}/${path.basename(filePath, ".xml")}`
    )
  );
  return [
    ...fileResources,
    ...findMatches(listFiles(MODULE_RESOURCES, ".xml"), /(?<="@\+)id\/\w+/g),
    ...listValueNames("values/colors.xml").map((name) => `color/${name}`),
    ...listValueNames("values/strings.xml").map((name) => `string/${name}`),
  ].sort();
}

export function getStringsPath(language: string): string {
  return `${MODULE_RESOURCES}/${language === "en" ? "values" : `values-${language}`}/strings.xml`;
}

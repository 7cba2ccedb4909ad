import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

import { projectRoot, readText } from "./prebuiltProject";

export const EXTENSION_DIRECTORY = "targets/widget";

export interface XcodeReference {
  value: string;
  comment?: string;
}

export interface PrivacyManifest {
  NSPrivacyAccessedAPITypes: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

export interface StringCatalog {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
}

export function readPlist<Contents = Record<string, unknown>>(filePath: string): Contents {
  return plist.parse(readText(filePath));
}

export function readStringCatalog(): StringCatalog {
  return JSON.parse(readText(`${EXTENSION_DIRECTORY}/Localizable.xcstrings`));
}

export function getBuildSetting(targetName: string, settingName: string): string {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(projectRoot),
    { targetName, buildConfiguration: "Release" }
  );
  return IOSConfig.XcodeUtils.unquote(String(buildSettings[settingName]));
}

/** Returns the objects of class `isa` that the target's list `propertyName` refers to. */
export function getTargetObjects<XcodeObject>(
  targetName: string,
  propertyName: string,
  isa: string
): XcodeObject[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const references: XcodeReference[] = target[propertyName];
  return references.flatMap(({ value }) => project.hash.project.objects[isa][value] ?? []);
}

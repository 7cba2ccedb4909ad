const preset = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const ESM_PACKAGES = ["@shopify/flash-list", "fast-check", "pure-rand"];

const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: {
    // Tests run the React Compiler's output, as the app does.
    [SOURCE_PATTERN]: [
      transformer,
      { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`)
  ),
};

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer imports only from the layers before it.
const LAYERS = ["game", "storage", "services", "store", "components", "screens"];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const APIS_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "RelativeTimeFormat" },
];

module.exports = defineConfig([
  globalIgnores(["dist", "android", "ios", "**/.expo", "test-results", "playwright-report"]),
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./test"] }] },
      ],
      "no-restricted-properties": [
        "error",
        ...APIS_MISSING_IN_HERMES.map((api) => ({ ...api, message: "Hermes lacks this API." })),
      ],
    },
  },
  {
    files: ["src/{game,storage}/**/*.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo|zustand)",
              message: "src/game and src/storage run without React and native modules.",
            },
          ],
        },
      ],
    },
  },
]);

import path from "node:path";
import * as ts from "typescript";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../../..");
const SNIPPET_PATH = path.resolve(__dirname, "../snippet.ts");

/** Type-checks an in-memory module that calls t(key), with the options of tsconfig.json. */
function getTypeErrors(key: string): string[] {
  const snippet = `
    import { createI18n } from "./createI18n";
    createI18n("en").t("${key}");
  `;
  const { config } = ts.readConfigFile(
    path.join(PROJECT_DIRECTORY, "tsconfig.json"),
    ts.sys.readFile
  );
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
  const host = ts.createCompilerHost(options);
  host.readFile = (filePath) =>
    path.resolve(filePath) === SNIPPET_PATH ? snippet : ts.sys.readFile(filePath);

  const program = ts.createProgram([SNIPPET_PATH], options, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(SNIPPET_PATH))
    .map((diagnostic) => ts.flattenDiagnosticMessageText(diagnostic.messageText, "\n"));
}

test("a key of en.json passes the type check", () => {
  expect(getTypeErrors("common.back")).toEqual([]);
});

test("a mistyped key fails the type check", () => {
  expect(getTypeErrors("common.bakc")).toEqual([expect.stringContaining('"common.bakc"')]);
});

import { Directory, File } from "expo-file-system";

import { nativeBackupFiles } from "../backupFiles";

jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

function createCodedError(code: string) {
  return Object.assign(new Error(`native call failed with code ${code}`), { code });
}

describe("saveFile", () => {
  test("writes text to a JSON file in the picked directory", async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });

    await expect(nativeBackupFiles.saveFile("backup.json", "{}")).resolves.toBe(true);

    expect(createFile).toHaveBeenCalledWith("backup.json", "application/json");
    expect(write).toHaveBeenCalledWith("{}");
  });

  test.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
    "resolves to false when the picker rejects with %s",
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

      await expect(nativeBackupFiles.saveFile("backup.json", "{}")).resolves.toBe(false);
    }
  );

  test("rejects with any other error of the picker", async () => {
    const error = createCodedError("ERR_MISSING_VIEW_CONTROLLER");
    Directory.pickDirectoryAsync.mockRejectedValue(error);

    await expect(nativeBackupFiles.saveFile("backup.json", "{}")).rejects.toBe(error);
  });

  test("rejects when the write throws", async () => {
    const error = new Error("no space left on device");
    const write = () => {
      throw error;
    };
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => ({ write }) });

    await expect(nativeBackupFiles.saveFile("backup.json", "{}")).rejects.toBe(error);
  });
});

describe("pickFile", () => {
  function mockPickedFile(text: string) {
    const file = { size: text.length, text: jest.fn(async () => text) };
    File.pickFileAsync.mockResolvedValue({ result: file, canceled: false });
    return file;
  }

  test("reports byteCount without reading the file", async () => {
    const file = mockPickedFile("{}");

    await expect(nativeBackupFiles.pickFile()).resolves.toMatchObject({ byteCount: 2 });

    expect(file.text).not.toHaveBeenCalled();
  });

  test("readText resolves to the text of the file", async () => {
    mockPickedFile('{"version":1}');

    const pickedFile = await nativeBackupFiles.pickFile();

    await expect(pickedFile.readText()).resolves.toBe('{"version":1}');
  });

  test("resolves to null when the picker is canceled", async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

    await expect(nativeBackupFiles.pickFile()).resolves.toBeNull();
  });
});

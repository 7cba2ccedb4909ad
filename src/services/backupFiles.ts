import { Directory, File } from "expo-file-system";
import type { BackupFiles } from "./types";

// pickDirectoryAsync reports a cancellation as a rejection with these codes (iOS, Android).
const CANCELLATION_CODES: unknown[] = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const nativeBackupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const directory = await pickDirectory();
    if (!directory) return false;
    directory.createFile(fileName, "application/json").write(text);
    return true;
  },

  async pickFile() {
    // No MIME filter: mail and cloud apps often label a JSON file application/octet-stream.
    // pickFileAsync reports a failure of the picker itself as a cancellation.
    const { result: file } = await File.pickFileAsync();
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};

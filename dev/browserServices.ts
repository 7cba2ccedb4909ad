import type { PickedFile, Services } from "../src/services/types";

async function downloadFile(fileName: string, text: string): Promise<boolean> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

function uploadFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** Stand-ins for the phone's file pickers and share sheet. */
export const browserServices: Pick<Services, "backupFiles" | "shareText"> = {
  backupFiles: { saveFile: downloadFile, pickFile: uploadFile },
  async shareText(text) {
    // Desktop browsers on Linux have no share sheet.
    if (navigator.share) await navigator.share({ text });
    else window.prompt("Copy the ranking", text);
  },
};

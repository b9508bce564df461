import type { ShareAdapter, SharedFile, ShareResult } from "@/adapters/share/share-adapter";

interface StandInShare extends ShareAdapter {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  setResult(result: ShareResult): void;
}

export function createStandInShare(): StandInShare {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  let result: ShareResult = "unknown";

  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(file);
      return result;
    },
    async shareText(text) {
      sharedTexts.push(text);
      return result;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
}

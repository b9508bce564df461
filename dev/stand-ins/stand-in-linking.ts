import { buildDirectionsUrl, buildPhoneUrl } from "@/adapters/linking/link-urls";
import type { LinkingAdapter, LinkResult } from "@/adapters/linking/linking-adapter";

interface StandInLinking extends LinkingAdapter {
  readonly openedUrls: string[];
  readonly settingsOpenCount: number;
  setResult(result: LinkResult): void;
}

export function createStandInLinking(): StandInLinking {
  const openedUrls: string[] = [];
  let settingsOpenCount = 0;
  let result: LinkResult = "opened";

  async function openUrl(url: string): Promise<LinkResult> {
    if (result === "opened") {
      openedUrls.push(url);
    }
    return result;
  }

  return {
    openedUrls,
    get settingsOpenCount() {
      return settingsOpenCount;
    },
    callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber)),
    openDirections: (address) => openUrl(buildDirectionsUrl(address)),
    openUrl,
    async openSettings() {
      settingsOpenCount += 1;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
}

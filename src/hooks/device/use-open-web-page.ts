import { useAdapters } from "@/adapters/adapters-context";
import { toWebUrl } from "@/domain/inventory/web-address";
import { showToast } from "@/stores/toast-store";

/** Returns a function that opens a web address in the in-app browser, or shows a toast. */
export function useOpenWebPage(): (address: string) => Promise<void> {
  const { browser } = useAdapters();
  return async (address) => {
    try {
      await browser.openPage(toWebUrl(address));
    } catch {
      showToast({
        message: "Couldn't open that page. Check that this phone has a browser.",
        tone: "danger",
      });
    }
  };
}

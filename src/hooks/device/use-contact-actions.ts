import { useAdapters } from "@/adapters/adapters-context";
import { showToast } from "@/stores/toast-store";

interface ContactActions {
  callPhone: (phone: string) => Promise<void>;
  composeSms: (phone: string) => Promise<void>;
  composeMail: (email: string) => Promise<void>;
  openDirections: (address: string) => Promise<void>;
}

async function reportIfUnavailable(request: Promise<string>, message: string): Promise<void> {
  const result = await request.catch(() => "unavailable");
  if (result === "unavailable") showToast({ message, tone: "danger" });
}

/** Opens the phone's dialer, composers or maps app, and shows a toast if it has none. */
export function useContactActions(): ContactActions {
  const { linking, messaging } = useAdapters();
  return {
    callPhone: (phone) =>
      reportIfUnavailable(
        linking.callPhone(phone),
        `This device can't make calls. Dial ${phone} from a phone.`,
      ),
    composeSms: (recipient) =>
      reportIfUnavailable(
        messaging.composeSms({ recipient }),
        "This device can't send text messages.",
      ),
    composeMail: (recipient) =>
      reportIfUnavailable(
        messaging.composeMail({ recipient }),
        "Set up a mail app on this phone to send e-mail.",
      ),
    openDirections: (address) =>
      reportIfUnavailable(linking.openDirections(address), "Install a maps app to get directions."),
  };
}

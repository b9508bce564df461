import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { PickedContact } from "@/adapters/contacts/contacts-adapter";
import { showToast } from "@/stores/toast-store";

interface ContactImport {
  pickContact: () => Promise<void>;
  isDenied: boolean;
}

export function useContactImport(onPicked: (contact: PickedContact) => void): ContactImport {
  const { contacts } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);

  async function pickContact() {
    try {
      const result = await contacts.pickContact();
      setIsDenied(result.status === "denied");
      if (result.status === "picked") onPicked(result.contact);
    } catch {
      showToast({
        message: "Couldn't open your contacts. Type the details instead.",
        tone: "danger",
      });
    }
  }

  return { pickContact, isDenied };
}

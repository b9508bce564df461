import { Contact, ContactField, type NewAddress, requestPermissionsAsync } from "expo-contacts";

import type { ContactsAdapter } from "./contacts-adapter";

function formatAddress({ street, city, state, region, postcode }: NewAddress): string {
  const stateAndPostcode = [state || region, postcode].filter(Boolean).join(" ");
  return [street?.replaceAll("\n", ", "), city, stateAndPostcode].filter(Boolean).join(", ");
}

export const deviceContacts: ContactsAdapter = {
  async pickContact() {
    // The picker returns only an identifier; reading its fields requires the permission.
    const permission = await requestPermissionsAsync();
    if (!permission.granted) {
      return { status: "denied" };
    }

    const contact = await Contact.presentPicker();
    if (!contact) {
      return { status: "cancelled" };
    }

    try {
      const { fullName, company, phones, emails, addresses } = await contact.getDetails([
        ContactField.FULL_NAME,
        ContactField.COMPANY,
        ContactField.PHONES,
        ContactField.EMAILS,
        ContactField.ADDRESSES,
      ]);
      const address = addresses?.at(0);
      return {
        status: "picked",
        contact: {
          name: fullName || company || "",
          company: company || undefined,
          phone: phones?.at(0)?.number || undefined,
          email: emails?.at(0)?.address || undefined,
          address: address && formatAddress(address),
        },
      };
    } catch (error) {
      // With limited access on iOS, the picker also lists contacts that the app cannot read.
      if (permission.accessPrivileges === "limited") {
        return { status: "denied" };
      }
      throw error;
    }
  },
};

import type { ContactPickResult, ContactsAdapter } from "@/adapters/contacts/contacts-adapter";

interface StandInContacts extends ContactsAdapter {
  setResult(result: ContactPickResult): void;
}

export function createStandInContacts(): StandInContacts {
  let result: ContactPickResult = {
    status: "picked",
    contact: {
      name: "Noor Haddad",
      phone: "(916) 555-0177",
      email: "noor.haddad@example.com",
      address: "2210 Alder Street, Sacramento, CA 95818",
    },
  };
  return {
    pickContact: async () => result,
    setResult(nextResult) {
      result = nextResult;
    },
  };
}

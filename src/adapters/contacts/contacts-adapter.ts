export interface PickedContact {
  name: string;
  company?: string;
  phone?: string;
  email?: string;
  address?: string;
}

export type ContactPickResult =
  { status: "picked"; contact: PickedContact } | { status: "cancelled" } | { status: "denied" };

export interface ContactsAdapter {
  pickContact(): Promise<ContactPickResult>;
}

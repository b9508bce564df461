import { Contact, requestPermissionsAsync } from "expo-contacts";

import { deviceContacts } from "../device-contacts";

jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

const getDetails = jest.fn();

beforeEach(() => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: "all" });
  Contact.presentPicker.mockResolvedValue({ getDetails });
});

describe("deviceContacts.pickContact", () => {
  it("returns the first phone, e-mail and address", async () => {
    getDetails.mockResolvedValue({
      fullName: "Dana Ruiz",
      company: null,
      phones: [{ number: "555-0101" }, { number: "555-0102" }],
      emails: [{ address: "dana@example.com" }],
      addresses: [{ street: "12 Elm St\nUnit 4", city: "Davis", state: "CA", postcode: "95616" }],
    });

    expect((await deviceContacts.pickContact()).contact).toEqual({
      name: "Dana Ruiz",
      phone: "555-0101",
      email: "dana@example.com",
      address: "12 Elm St, Unit 4, Davis, CA 95616",
    });
  });

  it("uses the company as the name of a contact that has none", async () => {
    getDetails.mockResolvedValue({ fullName: null, company: "Harbor Plumbing" });

    expect((await deviceContacts.pickContact()).contact.name).toBe("Harbor Plumbing");
  });

  it("reports a dismissed picker as cancelled", async () => {
    Contact.presentPicker.mockResolvedValue(null);

    expect(await deviceContacts.pickContact()).toEqual({ status: "cancelled" });
  });

  it("reports a refused permission as denied", async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceContacts.pickContact()).toEqual({ status: "denied" });
  });

  it("reports a contact outside limited access as denied", async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: "limited" });
    getDetails.mockRejectedValue(new Error("Contact not found"));

    expect(await deviceContacts.pickContact()).toEqual({ status: "denied" });
  });
});

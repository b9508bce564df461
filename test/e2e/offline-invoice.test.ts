import type { Page } from "@playwright/test";

import {
  fillField,
  openTab,
  pressButton,
  pressText,
  waitForLabel,
  waitForText,
} from "@dev/browser/page-actions";

import { test } from "./fixtures";

const credentials = { "E-mail": "sam@example.com", Password: "correct-password" };

async function submitForm(page: Page, values: Record<string, string>, buttonName: string | RegExp) {
  for (const [label, value] of Object.entries(values)) {
    await fillField(page, label, value);
  }
  await pressButton(page, buttonName);
}

test("an invoice written and paid offline appears on a second phone", async ({ openPhone }) => {
  const phone = await openPhone();

  await test.step("create an account and finish set-up", async () => {
    await pressButton(phone, "Create an account");
    await submitForm(phone, credentials, "Create account");
    await submitForm(phone, { "Business name": "Ortega Mobile Auto" }, "Continue");
    await submitForm(phone, { "Hourly rate": "120", "Tax rate": "8" }, "Continue");
    await submitForm(phone, { "Invoice prefix": "OMA-", "Next number": "501" }, "Finish setup");
    await waitForLabel(phone, "Sync status: Up to date");
  });

  await test.step("go offline", async () => {
    await phone.context().setOffline(true);
    await waitForLabel(phone, "Sync status: Offline");
  });

  await test.step("add a client, a vehicle and a job", async () => {
    await openTab(phone, "Clients");
    await pressButton(phone, "Add client");
    await submitForm(phone, { Name: "Dana Ruiz" }, "Save client");
    await pressButton(phone, "Add vehicle");
    const vehicle = { VIN: "1HGCM82633A004352", Year: "2003", Make: "Honda", Model: "Accord" };
    await submitForm(phone, vehicle, "Save vehicle");
    await pressButton(phone, "New job");
    await submitForm(phone, { Title: "Front brakes" }, "Save job");
  });

  await test.step("write a numbered invoice", async () => {
    await pressButton(phone, "Start job");
    await pressButton(phone, "Finish and invoice");
    await pressButton(phone, "Add part");
    const line = { Description: "Brake rotor", Quantity: "2", "Price each": "150" };
    await submitForm(phone, line, "Add line");
    await pressButton(phone, "Save invoice");
    await waitForText(phone, "OMA-00501");
    await waitForLabel(phone, "Total: $324.00");
  });

  await test.step("record two payments", async () => {
    await pressButton(phone, "Record payment");
    await submitForm(phone, { Amount: "100" }, /^Record \$100/);
    await waitForLabel(phone, "Balance: $224.00");
    await pressButton(phone, "Record payment");
    await submitForm(phone, { Amount: "224" }, /^Record \$224/);
    await waitForLabel(phone, "Balance: $0.00");
  });

  await test.step("reconnect", async () => {
    const pushResponse = phone.waitForResponse("**/sync/push");
    await phone.context().setOffline(false);
    await pushResponse;
  });

  await test.step("sign in on a second phone and find every record", async () => {
    const secondPhone = await openPhone();
    await submitForm(secondPhone, credentials, "Sign in");
    await openTab(secondPhone, "Clients");
    await pressText(secondPhone, "Dana Ruiz");
    await waitForText(secondPhone, "2003 Honda Accord");
    await pressText(secondPhone, "Front brakes");
    await pressButton(secondPhone, "Open invoice");
    await waitForText(secondPhone, "OMA-00501");
    await waitForText(secondPhone, "Brake rotor");
    await waitForText(secondPhone, "$100.00");
    await waitForText(secondPhone, "$224.00");
    await waitForLabel(secondPhone, "Balance: $0.00");
  });
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createRecord, getRecord } from "@/database/records";
import { openInvoice } from "@test/actions/billing-actions";
import {
  fillField,
  openFromMore,
  pressButton,
  selectOption,
  toggleCheckbox,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildJob, buildPhoto } from "@test/builders/jobs";

const CONTACT = { phone: "(512) 555-0142", email: "dana@example.com" };

async function showInvoice({ client = CONTACT, invoice = {} } = {}) {
  let invoiceId;
  const app = await renderApp({
    online: false,
    seed: async (tx) => {
      const { id: clientId } = await createRecord(tx, "client", buildClient(client));
      const { id: jobId } = await createRecord(tx, "job", buildJob({ clientId }));
      await createRecord(tx, "photo", buildPhoto({ jobId, remoteId: jobId }));
      const data = buildInvoice({ clientId, jobId, status: "draft", ...invoice });
      invoiceId = (await createRecord(tx, "invoice", data)).id;
    },
  });
  await openInvoice(app.user, "INV-00001");
  const getStatus = async () =>
    (await getRecord(app.database.reader, "invoice", invoiceId)).data.status;
  return { ...app, getStatus };
}

async function openSendSheet(options = {}) {
  const app = await showInvoice(options);
  await pressButton(app.user, "Send invoice");
  return app;
}

describe("sending an invoice", () => {
  it("opens the mail composer with the message and the PDF", async () => {
    const { user, standIns } = await openSendSheet();

    await pressButton(user, "Send by e-mail");

    await screen.findByText("Invoice handed to your mail app");
    expect(standIns.messaging.mailMessages).toMatchObject([
      {
        recipient: CONTACT.email,
        subject: "Invoice INV-00001 from Ortega Mobile Auto",
        attachments: [{ fileName: "Invoice INV-00001.pdf" }],
      },
    ]);
  });

  it("logs a shared draft and marks it sent once the user confirms", async () => {
    const { user, getStatus } = await openSendSheet({ client: {} });

    await pressButton(user, "Choose an app");
    await pressButton(user, "Mark as sent");

    expect(await screen.findByText(/· Shared$/)).toBeOnTheScreen();
    expect(await getStatus()).toBe("sent");
  });

  it("asks for a number when the client has none", async () => {
    const { user } = await openSendSheet({ client: {} });

    await selectOption(user, "Text");
    await pressButton(user, "Send by text");

    expect(await screen.findByText("Enter a phone number.")).toBeOnTheScreen();
  });

  it("keeps the draft when the composer is cancelled", async () => {
    const { user, standIns, getStatus } = await openSendSheet();
    standIns.messaging.setResult("cancelled");

    await pressButton(user, "Send by e-mail");

    await waitFor(() => expect(standIns.messaging.mailMessages).toHaveLength(1));
    await screen.findByRole("button", { name: "Send by e-mail", busy: false });
    expect(await getStatus()).toBe("draft");
  });

  it("suggests the share sheet when no mail app is set up", async () => {
    const { user, standIns } = await openSendSheet();
    standIns.messaging.setResult("unavailable");

    await pressButton(user, "Send by e-mail");

    expect(await screen.findByText(/Choose Share/)).toBeOnTheScreen();
  });

  it("opens no composer when the PDF fails", async () => {
    const { user, standIns } = await openSendSheet();
    standIns.print.setError(new Error("Disk full"));

    await pressButton(user, "Send by e-mail");

    expect(await screen.findByText(/Couldn't make the PDF/)).toBeOnTheScreen();
    expect(standIns.messaging.mailMessages).toEqual([]);
  });

  it("asks before omitting a chosen photo that is not on this device", async () => {
    const { user } = await showInvoice();
    await toggleCheckbox(user, "Before photo");
    await screen.findByRole("checkbox", { checked: true });

    await pressButton(user, "Preview PDF");

    expect(await screen.findByText("Leave out 1 image?")).toBeOnTheScreen();
  });
});

it("shares a reminder to a client with no phone or e-mail", async () => {
  const invoice = { status: "sent", issuedAt: "2020-01-01", dueAt: "2020-01-01" };
  const { user, standIns } = await showInvoice({ client: {}, invoice });

  await pressButton(user, "Send reminder");

  await screen.findByText("Payment reminder handed to the share sheet");
  expect(standIns.share.sharedTexts).toEqual([expect.stringContaining("balance of $100.00")]);
});

describe("message templates", () => {
  async function openTemplate() {
    const { user } = await renderApp();
    await openFromMore(user, "Settings", "Message templates", "On my way");
    return user;
  }

  it("inserts a placeholder at the caret and fills it in the example", async () => {
    const user = await openTemplate();
    await fillField(user, "Message", "Hello !");
    fireEvent(screen.getByLabelText("Message"), "selectionChange", {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });

    await pressButton(user, "Insert client name");

    expect(await screen.findByText("Hello Dana!")).toBeOnTheScreen();
  });

  it("marks a saved template as edited", async () => {
    const user = await openTemplate();

    await fillField(user, "Message", "Be right there");
    await pressButton(user, "Save");

    expect(await screen.findByText("Edited")).toBeOnTheScreen();
  });

  it("restores the default wording", async () => {
    const user = await openTemplate();
    await fillField(user, "Message", "Be right there");

    await pressButton(user, "Reset to default");

    expect(await screen.findByText(/^Hi Dana, I'm on my way/)).toBeOnTheScreen();
  });
});

import { findQuoteDetail } from "@/database/repositories/quotes/quote-details";
import { approveQuote, saveQuote } from "@/database/repositories/quotes/quotes";
import { toDocumentInput } from "@/domain/billing/documents";
import { syncRecords } from "@/sync/sync-engine";
import { DEFAULT_DATE, DEFAULT_TIMESTAMP } from "@test/builders/defaults";
import { buildQuote } from "@test/builders/quotes";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";
import { addRecord, createOfflineDevice } from "./offline-device";

const SIGNATURE = {
  method: "signature",
  signerName: "Dana Ruiz",
  signedAt: DEFAULT_TIMESTAMP,
  signaturePng: "iVBORw0KGgo=",
  amountCents: 30000,
} as const;

describeBackends((getUrl) => {
  it("keeps a quote as signed when another phone edits it offline", async () => {
    const { apiClient } = await registerApiAccount(getUrl());
    const signingPhone = await createOfflineDevice(apiClient, "09:00");
    const editingPhone = await createOfflineDevice(apiClient, "10:00");
    const quote = await addRecord(signingPhone, "quote", buildQuote({ totalCents: 30000 }));
    await syncRecords(signingPhone);
    await syncRecords(editingPhone);
    const editedInput = {
      ...toDocumentInput(buildQuote({ totalCents: 45000 })),
      issuedAt: DEFAULT_DATE,
      expiresAt: DEFAULT_DATE,
    };

    await signingPhone.database.write((tx) => approveQuote(tx, quote, SIGNATURE));
    await editingPhone.database.write((tx) => saveQuote(tx, editedInput, quote.id));
    for (const phone of [signingPhone, editingPhone, signingPhone]) {
      await syncRecords(phone);
    }

    for (const { database } of [signingPhone, editingPhone]) {
      expect(await findQuoteDetail(database.reader, quote.id)).toMatchObject({
        stage: "approved",
        data: { totalCents: 30000, lineItems: quote.data.lineItems },
        approval: { data: SIGNATURE },
        unapprovedData: { totalCents: 45000 },
      });
    }
  });
});

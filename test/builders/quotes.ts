import type { QuoteApprovalData, QuoteData } from "@/domain/entities";

import { DEFAULT_DATE, DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "./defaults";
import { buildDocumentContent } from "./documents";

export function buildQuote(overrides: Partial<QuoteData> = {}): QuoteData {
  return {
    number: "Q-00001",
    clientId: MISSING_RECORD_ID,
    issuedAt: DEFAULT_DATE,
    expiresAt: "2027-02-07",
    status: "sent",
    ...buildDocumentContent(overrides),
    ...overrides,
  };
}

export function buildQuoteApproval(overrides: Partial<QuoteApprovalData> = {}): QuoteApprovalData {
  const quote = overrides.quote ?? buildQuote();
  return {
    quoteId: MISSING_RECORD_ID,
    method: "phone",
    signerName: "Dana Ruiz",
    signedAt: DEFAULT_TIMESTAMP,
    amountCents: quote.totalCents,
    quote,
    ...overrides,
  };
}

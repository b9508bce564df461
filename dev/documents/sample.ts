import type { PrintableDocument } from "@/documents/kit/layout";
import type { BusinessSnapshot } from "@/domain/entities";
import { DEMO_BUSINESS } from "@dev/demo/settings";

/** Each file in `samples/` exports `samples: DocumentSample[]`. */
export interface DocumentSample {
  name: string;
  render: () => PrintableDocument | Promise<PrintableDocument>;
}

export const SAMPLE_BUSINESS: BusinessSnapshot = { ...DEMO_BUSINESS, logoRemoteId: "logo" };

import type { PrintableDocument } from "@/documents/kit/layout";
import type { BusinessSnapshot } from "@/domain/entities";
import { DEMO_BUSINESS } from "@dev/demo/settings";

/** Each file in `samples/` exports `samples: DocumentSample[]`. */
export interface DocumentSample {
  name: string;
  render: () => PrintableDocument;
}

/** Prints as a logo. Every other media id prints as a drawing of a brake rotor. */
export const SAMPLE_LOGO_ID = "sample-logo";

export const SAMPLE_BUSINESS: BusinessSnapshot = {
  ...DEMO_BUSINESS,
  website: "ortega-auto.example",
  registrationNumber: "TX-448120",
  logoRemoteId: SAMPLE_LOGO_ID,
};

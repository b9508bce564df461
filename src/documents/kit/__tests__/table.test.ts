import { getDocumentText } from "@test/documents/document-text";

import { renderDocument } from "../layout";
import { renderTable } from "../table";

it("explains an empty table", () => {
  const body = renderTable({ columns: [{ heading: "Date" }], groups: [], emptyText: "No trips" });

  expect(
    getDocumentText(renderDocument({ title: "Mileage log", business: undefined, body })),
  ).toContain("Date No trips");
});

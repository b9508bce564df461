import { getDocumentText } from "@test/documents/document-text";

import { renderBar, renderNotes } from "../blocks";
import { html } from "../html";
import { renderDocument } from "../layout";

describe("renderNotes", () => {
  it("omits the title of a blank note", () => {
    const body = renderNotes([
      { title: "Terms", text: undefined },
      { title: "Warranty", text: "12 months" },
    ]);

    expect(
      getDocumentText(renderDocument({ title: "Invoice", business: undefined, body })),
    ).toContain("Invoice Warranty 12 months");
  });
});

describe("renderBar", () => {
  it("draws a value in proportion to the largest", () => {
    expect(html`${renderBar(50, 200)}`.markup).toContain("width: 25%");
  });

  it.each([0, -50])("draws nothing for %d", (value) => {
    expect(renderBar(value, 0)).toBeUndefined();
  });
});

import { getDocumentText } from "@test/documents/document-text";

import { renderBar, renderNotes, renderPhotos } from "../kit/blocks";
import { renderDataTable } from "../kit/data-table";
import { html } from "../kit/html";
import { embedImages, renderMediaImage } from "../kit/images";
import { renderDocument } from "../kit/layout";
import { renderTable } from "../kit/table";

function renderPage(overrides) {
  return renderDocument({ title: "Invoice", business: { name: "Ortega" }, body: [], ...overrides });
}

describe("html", () => {
  it("escapes interpolated text", () => {
    expect(html`<p>${'Pads <worn> & 17" rotors'}</p>`.markup).toBe(
      "<p>Pads &lt;worn&gt; &amp; 17&quot; rotors</p>",
    );
  });

  it("escapes nested templates only once", () => {
    expect(html`<p>${[html`<b>${"A & B"}</b>`]}</p>`.markup).toBe("<p><b>A &amp; B</b></p>");
  });

  it("omits absent values but keeps zero", () => {
    expect(html`${false}${null}${undefined}${0}`.markup).toBe("0");
  });
});

describe("renderDocument", () => {
  it.each([
    ["INV-01043", "Invoice INV-01043.pdf"],
    ["27/#00001", "Invoice 27-00001.pdf"],
  ])("derives a safe file name from the reference %s", (reference, expected) => {
    expect(renderPage({ reference }).fileName).toBe(expected);
  });

  it("keeps a business name from ending the stylesheet", () => {
    const { markup } = renderPage({ business: { name: '"</style><script>' } });

    expect(markup.match(/<\/style>|<script>/g)).toEqual(["</style>"]);
  });

  it("omits the title of a blank note", () => {
    const body = renderNotes([
      { title: "Terms", text: undefined },
      { title: "Warranty", text: "12 months" },
    ]);

    expect(getDocumentText(renderPage({ body }))).toContain("Invoice Warranty 12 months");
  });

  it("explains an empty table", () => {
    const body = renderTable({ columns: [{ heading: "Date" }], groups: [], emptyText: "No trips" });

    expect(getDocumentText(renderPage({ body }))).toContain("Date No trips");
  });
});

describe("renderDataTable", () => {
  const columns = [{ header: "Value", kind: "text" as const, getValue: (value: string) => value }];

  it("keeps a column of short values from wrapping", () => {
    const { markup } = renderDataTable({ columns, rows: ["INV-01043", "(512) 555-0142"] });

    expect(markup).toContain('<td class="compact">INV-01043</td>');
  });

  it("lets a column wrap when one of its values is long", () => {
    const { markup } = renderDataTable({ columns, rows: ["Dana Ruiz", "Northside Couriers"] });

    expect(markup).not.toContain("compact");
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

describe("embedImages", () => {
  const { markup } = renderPage({
    business: { name: "Ortega", logoRemoteId: "logo" },
    body: renderPhotos("Photos", [{ mediaId: "rotor" }]),
  });

  it("inlines the logo and the photos", async () => {
    const result = await embedImages(markup, async (mediaId) => `data:${mediaId}`);

    expect(result.markup.match(/src="[^"]*"/g)).toEqual(['src="data:logo"', 'src="data:rotor"']);
  });

  it("omits and counts the images that it cannot read", async () => {
    const result = await embedImages(markup, async () => undefined);

    expect(result).toEqual({ markup: expect.not.stringContaining("<img"), missingImageCount: 2 });
  });

  it("ignores an image reference that a user typed", async () => {
    const typedMarkup = html`${renderMediaImage("receipt").markup}`.markup;

    expect((await embedImages(typedMarkup, async () => "data:receipt")).markup).toBe(typedMarkup);
  });
});

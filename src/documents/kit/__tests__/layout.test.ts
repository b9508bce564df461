import { renderDocument } from "../layout";

function renderPage(overrides) {
  return renderDocument({ title: "Invoice", business: { name: "Ortega" }, body: [], ...overrides });
}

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

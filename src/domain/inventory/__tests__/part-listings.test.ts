import { buildEbaySearchUrl, createPartDraft } from "../part-listings";

it("leaves the cost blank for a price in another currency", () => {
  const price = { value: "41.00", currency: "CAD" };

  const draft = createPartDraft({ title: "Rotor", url: "https://listings.example/1", price });

  expect(draft.unitCostCents).toBeUndefined();
});

it("puts the vehicle and the escaped search in the eBay URL", () => {
  const url = buildEbaySearchUrl("pads & rotors", { year: 2019, make: "Honda", model: "CR-V" });

  expect(new URL(url).searchParams.get("_nkw")).toBe("2019 Honda CR-V pads & rotors");
});

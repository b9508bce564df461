import { countRatedItems, deriveInspectionId } from "@/domain/inspections/inspections";
import { INSPECTION_KEY, setUpInspectionFixture } from "@test/fixtures/inspection-fixture";

import {
  finishInspection,
  rateSectionGood,
  removeInspectionItem,
  restoreInspectionItem,
  saveCustomItem,
} from "../inspections";

const { database, readInspection, readItem, updateItem } = setUpInspectionFixture();

function saveItem(name, previousName?: string) {
  return database.write((tx) =>
    saveCustomItem(tx, INSPECTION_KEY, { section: "Other", name }, previousName),
  );
}

it("keeps both of two concurrent changes to an item", async () => {
  await Promise.all([
    updateItem("Horn", { rating: "watch" }),
    updateItem("Horn", { notes: "Weak" }),
  ]);

  expect(await readItem("Horn")).toMatchObject({ rating: "watch", notes: "Weak" });
});

it("rates only one section good", async () => {
  await database.write((tx) => rateSectionGood(tx, INSPECTION_KEY, "Brakes"));

  expect(countRatedItems((await readInspection()).items)).toBe(6);
});

it("keeps a finding when its section is rated good", async () => {
  await updateItem("Front pads", { rating: "needs_work" });

  await database.write((tx) => rateSectionGood(tx, INSPECTION_KEY, "Brakes"));

  expect((await readItem("Front pads")).rating).toBe("needs_work");
});

it("keeps a custom item's results when it is renamed", async () => {
  await saveItem("Hich");
  await updateItem("Hich", { rating: "watch" });

  await saveItem("Hitch", "Hich");

  expect((await readItem("Hitch")).rating).toBe("watch");
});

it("rejects a second item with the same name", async () => {
  await expect(saveItem("Horn")).rejects.toThrow("already on this inspection");
});

it("restores a removed item at its index", async () => {
  const expectedItems = (await readInspection()).items;
  const removedItem = await database.write((tx) =>
    removeInspectionItem(tx, INSPECTION_KEY, "Horn"),
  );

  await database.write((tx) => restoreInspectionItem(tx, INSPECTION_KEY, removedItem));

  expect((await readInspection()).items).toEqual(expectedItems);
});

it("refuses to finish with nothing rated", async () => {
  await expect(database.write((tx) => finishInspection(tx, INSPECTION_KEY))).rejects.toThrow(
    "Rate at least one item",
  );
});

it("starts from a blank checklist after a deletion", async () => {
  await updateItem("Horn", { rating: "watch" });
  await database.deleteRecord("inspection", deriveInspectionId(INSPECTION_KEY));

  await updateItem("Battery", { rating: "good" });

  expect((await readItem("Horn")).rating).toBeUndefined();
});

import { act, screen } from "@testing-library/react-native";

import { MAX_PART_SEARCH_COUNT } from "@dev/fake-backend/parts";
import { addOilFilters, openJobParts, seedJobAndStock } from "@test/actions/inventory-actions";
import {
  fillField,
  openFromMore,
  pressButton,
  pressMenuAction,
} from "@test/actions/screen-actions";
import { renderApp, type User } from "@test/app/render-app";

async function renderMenuEntry(title: string) {
  const app = await renderApp({ seed: seedJobAndStock });
  await openFromMore(app.user, title);
  return app;
}

async function renderPartDetail() {
  const { user } = await renderMenuEntry("Inventory");
  await pressButton(user, /Oil filter/);
  return user;
}

async function renderJobParts() {
  const { user } = await renderApp({ seed: seedJobAndStock });
  await openJobParts(user);
  return user;
}

async function searchEbay(user: User, text: string) {
  await user.type(await screen.findByLabelText("Search eBay"), text, { submitEditing: true });
}

describe("part form", () => {
  it("saves a fractional opening quantity and the suggested price", async () => {
    const { user } = await renderMenuEntry("Inventory");
    await pressButton(user, "New part");
    await fillField(user, "Part name", "Gear oil");
    await fillField(user, "Cost each", "10");
    await fillField(user, "In stock now", "5.7");

    await pressButton(user, "Save part");

    expect(await screen.findByLabelText("On hand: 5.7")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price: $13.00")).toBeOnTheScreen();
  });

  it("keeps a typed price when the cost changes", async () => {
    const user = await renderPartDetail();
    await pressButton(user, "Edit part");

    await fillField(user, "Cost each", "7");

    expect(screen.getByLabelText("Price each")).toHaveDisplayValue("12.00");
  });
});

describe("part detail", () => {
  it("adds a purchase to stock", async () => {
    const user = await renderPartDetail();
    await pressButton(user, "Record purchase");
    await fillField(user, "Quantity", "12");

    await pressButton(user, "Save purchase");

    expect(await screen.findByLabelText("On hand: 15")).toBeOnTheScreen();
  });

  it("takes a return out of stock", async () => {
    const user = await renderPartDetail();
    await pressMenuAction(user, "Return to supplier");
    await fillField(user, "Quantity", "2");

    await pressButton(user, "Save return");

    expect(await screen.findByLabelText("On hand: 1")).toBeOnTheScreen();
  });

  it("accepts a count of zero", async () => {
    const user = await renderPartDetail();
    await pressButton(user, "Count stock");
    await fillField(user, "Quantity on hand", "0");

    await pressButton(user, "Save count");

    expect(await screen.findByLabelText("On hand: 0")).toBeOnTheScreen();
  });
});

describe("job parts", () => {
  it("takes stock below zero once the owner confirms", async () => {
    const user = await renderJobParts();
    await addOilFilters(user, "5");

    await pressButton(user, "Use anyway");

    expect(await screen.findByRole("button", { name: /-2 in stock/ })).toBeOnTheScreen();
  });

  it("keeps the stock and the form when the owner declines", async () => {
    const user = await renderJobParts();
    await addOilFilters(user, "5");

    await pressButton(user, "Cancel");

    expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("5");
    expect(screen.getByText("3 in stock")).toBeOnTheScreen();
  });

  it("adds a part that was bought for the job", async () => {
    const user = await renderJobParts();
    await pressButton(user, /^Bought for this job/);
    await fillField(user, "Part name", "Water pump");
    await fillField(user, "Cost each", "100");

    await pressButton(user, "Add to job");

    expect(await screen.findByLabelText("Parts total: $130.00")).toBeOnTheScreen();
  });

  it("restores a removed part on Undo", async () => {
    const user = await renderJobParts();
    await addOilFilters(user, "1");
    await pressButton(user, /Oil filter/);
    await pressButton(user, "Remove from job");

    await pressButton(user, "Undo");

    expect(await screen.findByText("2 in stock")).toBeOnTheScreen();
  });
});

describe("parts portal", () => {
  it("opens a listing in the browser", async () => {
    const { user, standIns } = await renderMenuEntry("Parts portal");
    await searchEbay(user, "R4000");

    await pressButton(user, "Open listing");

    expect(standIns.browser.openedUrls).toEqual(["https://listings.example/itm/R4000"]);
  });

  it("pre-fills the part form from a listing", async () => {
    const { user } = await renderMenuEntry("Parts portal");
    await searchEbay(user, "R4000");

    await pressButton(user, "Save as part");

    expect(await screen.findByLabelText("Part name")).toHaveDisplayValue(/Ceramic Brake Pads/);
    expect(screen.getByLabelText("Cost each")).toHaveDisplayValue("32.95");
  });

  it("lists only the parts that fit the job's vehicle", async () => {
    const user = await renderJobParts();
    await pressButton(user, "Parts for the 2019 Honda CR-V");

    await searchEbay(user, "belt");

    expect(await screen.findAllByText(/Belt for 2019 Honda CR-V/)).toHaveLength(4);
    expect(screen.queryByText(/Ford/)).not.toBeOnTheScreen();
  });

  it("needs a connection when the server refuses", async () => {
    const { user, backend } = await renderMenuEntry("Parts portal");
    backend.switches.isUnavailable = true;

    await searchEbay(user, "belt");

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });

  it("runs an offline search on reconnecting", async () => {
    const { user, standIns } = await renderMenuEntry("Parts portal");
    act(() => standIns.network.setOnline(false));
    await searchEbay(user, "R4000");
    await screen.findByText("Needs connection");

    act(() => standIns.network.setOnline(true));

    expect(await screen.findByText("$32.95")).toBeOnTheScreen();
  });

  it("says when the account has reached its daily limit", async () => {
    const { user, backend } = await renderMenuEntry("Parts portal");
    const [account] = backend.state.accountsByEmail.values();
    backend.state.partSearchCounts.set(account.id, MAX_PART_SEARCH_COUNT);

    await searchEbay(user, "belt");

    expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
  });

  it("opens the search on eBay when the server has no eBay keys", async () => {
    const { user, backend, standIns } = await renderMenuEntry("Parts portal");
    backend.switches.hasEbayKeys = false;
    await searchEbay(user, "belt");
    await screen.findByText("Search on eBay");

    await pressButton(user, "Open this search on eBay");

    expect(standIns.browser.openedUrls).toEqual(["https://www.ebay.com/sch/i.html?_nkw=belt"]);
  });
});

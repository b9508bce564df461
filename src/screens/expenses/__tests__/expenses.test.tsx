import { screen } from "@testing-library/react-native";
import { Mutex } from "async-mutex";

import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import { addDays, getPeriodRange, toLocalDate } from "@/domain/dates";
import {
  fillField,
  openFromMore,
  pickOption,
  pressButton,
  selectOption,
} from "@test/actions/screen-actions";
import { renderApp, type RenderAppOptions, type User } from "@test/app/render-app";
import { buildExpense } from "@test/builders/expenses";
import { buildPart, buildPurchase } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";

const today = toLocalDate(new Date());

async function renderExpenses(seed?: RenderAppOptions["seed"]) {
  const app = await renderApp({ seed });
  app.standIns.photoPicker.setPictures(["logo"]);
  await openFromMore(app.user, "Expenses");
  return app;
}

async function startFuelExpense(user: User) {
  await pressButton(user, "Add expense");
  await fillField(user, "Amount", "78.20");
  await pickOption(user, "Category", "Fuel");
}

async function seedTwoExpenses(tx: Transaction) {
  await createRecord(
    tx,
    "expense",
    buildExpense({ date: today, category: "fuel", amountCents: 7000 }),
  );
  await createRecord(
    tx,
    "expense",
    buildExpense({ date: today, description: "Gloves", amountCents: 1500 }),
  );
}

describe("expense form", () => {
  it("saves an expense with its receipt", async () => {
    const { user } = await renderExpenses();
    await startFuelExpense(user);
    await pressButton(user, "Take receipt photo with camera");
    await screen.findByRole("button", { name: "View receipt" });

    await pressButton(user, "Save expense");

    expect(await screen.findByRole("button", { name: /\$78\.20/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("Receipt attached")).toBeOnTheScreen();
  });

  it("waits for a receipt that is still being resized when Save is pressed", async () => {
    const { user, standIns } = await renderExpenses();
    const resizeMutex = new Mutex();
    const finishResizing = await resizeMutex.acquire();
    const { resizeImage } = standIns.photoPicker;
    standIns.photoPicker.resizeImage = (uri, options) =>
      resizeMutex.runExclusive(() => resizeImage(uri, options));
    await startFuelExpense(user);
    await pressButton(user, "Take receipt photo with camera");

    await pressButton(user, "Save expense");
    finishResizing();

    expect(await screen.findByLabelText("Receipt attached")).toBeOnTheScreen();
  });

  it("links an expense to a job", async () => {
    const { user } = await renderExpenses((tx) =>
      createRecord(tx, "job", buildJob({ title: "Front brakes" })),
    );
    await startFuelExpense(user);
    await pickOption(user, "Job", "Front brakes");

    await pressButton(user, "Save expense");

    expect(await screen.findByRole("button", { name: /\$78\.20/ })).toHaveTextContent(
      /Front brakes/,
    );
  });

  it("requires an amount and a category", async () => {
    const { user } = await renderExpenses();
    await pressButton(user, "Add expense");

    await pressButton(user, "Save expense");

    expect(await screen.findByText("Enter the amount you spent.")).toBeOnTheScreen();
    expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
  });

  it("reopens with a receipt photographed while Android destroyed the app", async () => {
    const { user, standIns, restartApp } = await renderExpenses();
    standIns.photoPicker.interruptNextPick();
    await pressButton(user, "Add expense");
    await pressButton(user, "Take receipt photo with camera");

    await restartApp();

    expect(await screen.findByRole("button", { name: "View receipt" })).toBeOnTheScreen();
  });

  it("deletes an edited expense without asking about the edits", async () => {
    const { user } = await renderExpenses(seedTwoExpenses);
    await pressButton(user, /Gloves/);
    await fillField(user, "Amount", "16");

    await pressButton(user, "Delete expense");

    expect(await screen.findByText("Spent · 1 expense")).toBeOnTheScreen();
  });
});

describe("expense list", () => {
  it("totals the month", async () => {
    await renderExpenses(seedTwoExpenses);

    expect(await screen.findByText("$85.00")).toBeOnTheScreen();
  });

  it("limits the total to the selected category", async () => {
    const { user } = await renderExpenses(seedTwoExpenses);

    await selectOption(user, "Fuel");

    expect(await screen.findByText("Fuel · Schedule C line 9")).toBeOnTheScreen();
    expect(screen.queryByText("$85.00")).not.toBeOnTheScreen();
  });

  it("steps to the previous month", async () => {
    const date = addDays(getPeriodRange(today, "month").startDate, -1);
    const { user } = await renderExpenses((tx) =>
      createRecord(tx, "expense", buildExpense({ date, description: "Gloves" })),
    );
    await screen.findByText("No expenses this month");

    await pressButton(user, "Previous month");

    expect(await screen.findByText("Gloves")).toBeOnTheScreen();
  });

  it("opens the part of a purchase", async () => {
    const { user } = await renderExpenses(async (tx) => {
      const part = await createRecord(
        tx,
        "part",
        buildPart({ name: "Oil filter", partNumber: "PH-7317" }),
      );
      await createRecord(tx, "purchase", buildPurchase({ partId: part.id, date: today }));
    });

    await pressButton(user, /Oil filter/);

    expect(await screen.findByText(/PH-7317/)).toBeOnTheScreen();
  });
});

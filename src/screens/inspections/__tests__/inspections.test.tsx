import { screen, waitFor } from "@testing-library/react-native";

import { updateInspectionItems } from "@/database/repositories/inspections/inspections";
import { renderAppWithJob } from "@test/actions/job-actions";
import { fillField, openTab, pressButton, selectOption } from "@test/actions/screen-actions";
import { getDocumentText } from "@test/documents/document-text";

async function openListedJob(user) {
  await openTab(user, "Jobs");
  await pressButton(user, /Front brakes/);
}

async function openFindings(user) {
  await openListedJob(user);
  await user.press(await screen.findByLabelText(/^Inspection · /));
  // A role query is slow while the whole checklist is mounted.
  await user.press(await screen.findByLabelText("Findings · 1"));
}

async function renderFindings() {
  const app = await renderAppWithJob({}, (tx, job) => {
    const key = { jobId: job.id, vehicleId: job.data.vehicleIds[0] };
    return updateInspectionItems(tx, key, ["Front pads"], { rating: "needs_work" });
  });
  await openFindings(app.user);
  return app;
}

describe("inspection", () => {
  it("rates a whole group good in one press", async () => {
    const { user } = await renderAppWithJob();
    await openListedJob(user);
    await pressButton(user, /Inspect this vehicle/);

    await user.press(await screen.findByLabelText("Brakes: All good"));

    expect(await screen.findByText("To check · 34")).toBeOnTheScreen();
  });

  it("keeps a note that was being typed when the app restarted", async () => {
    const { user, restartApp } = await renderFindings();
    await pressButton(user, /^Front pads/);
    await fillField(user, "Notes", "Down to the metal");

    await restartApp();

    await openFindings(user);
    expect(await screen.findByText("Down to the metal")).toBeOnTheScreen();
  });

  it("explains an invalid measurement", async () => {
    const { user } = await renderFindings();
    await pressButton(user, /^Front pads/);
    await fillField(user, "Thickness", "2..5");

    await pressButton(user, "Done");

    expect(await screen.findByText("Enter a number like 1.5.")).toBeOnTheScreen();
  });

  it("adds a photo to an item", async () => {
    const { user } = await renderFindings();
    await pressButton(user, /^Front pads/);

    await pressButton(user, "Take inspection photo with camera");

    expect(await screen.findByLabelText("View photo 1")).toBeOnTheScreen();
  });

  it("opens a new custom item for rating", async () => {
    const { user } = await renderFindings();
    await pressButton(user, /Add an item/);
    await fillField(user, "Item", "Trailer hitch");

    await pressButton(user, "Save item");

    expect(await screen.findByLabelText("Trailer hitch: Watch")).toBeOnTheScreen();
  });

  it("links the quote that is saved from the findings", async () => {
    const { user } = await renderFindings();
    await pressButton(user, "Quote findings");

    await pressButton(user, "Save quote");

    await screen.findByText("Quote saved");
    await pressButton(user, "Back");
    expect(await screen.findByText("View quote")).toBeOnTheScreen();
  });

  it("sends the report of a finished inspection", async () => {
    const { user, standIns } = await renderFindings();
    await pressButton(user, "Finish inspection");
    await pressButton(user, "Send report");
    await selectOption(user, "Share");

    await pressButton(user, "Choose an app");

    await waitFor(() => expect(standIns.share.sharedFiles).toHaveLength(1));
    expect(getDocumentText(standIns.print.createdDocuments[0])).toMatch(/Front pads\s*Needs work/);
  });
});

import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { TextProps } from "@/components/shared/text";
import { createRecord } from "@/database/records";
import { mediaFiles } from "@/database/schema/media";
import { openJob, renderAppWithJob } from "@test/actions/job-actions";
import { fillField, openTab, pressButton, selectOption } from "@test/actions/screen-actions";
import { setClock } from "@test/app/clock";
import { takeRefetchedQueryKeys } from "@test/app/query-log";
import { buildExpense } from "@test/builders/expenses";
import { buildTask } from "@test/builders/jobs";

const mockRenderedTexts: string[] = [];

// Nearly every component draws a Text, so a Profiler around each one shows what re-rendered.
jest.mock("@/components/shared/text", () => {
  const { Profiler } = jest.requireActual("react");
  const { Text } = jest.requireActual("@/components/shared/text");
  return {
    Text: (props: TextProps) => (
      <Profiler id={String(props.children)} onRender={(id: string) => mockRenderedTexts.push(id)}>
        <Text {...props} />
      </Profiler>
    ),
  };
});

/** Returns the distinct texts that were rendered since the previous call. */
function takeRenderedTexts() {
  return [...new Set(mockRenderedTexts.splice(0))];
}

function takeRefetchedQueryNames() {
  return takeRefetchedQueryKeys()
    .map((queryKey) => queryKey.slice(0, 2).join("/"))
    .sort();
}

afterEach(() => jest.useRealTimers());

describe("a timer tick", () => {
  it("re-renders only the timer's digits", async () => {
    setClock("09:00:00");
    const { user } = await openJob();
    await pressButton(user, "Start timer");
    await screen.findByRole("button", { name: "Stop timer" });
    setClock("09:00:01");
    await screen.findByText(/0:01$/);
    takeRenderedTexts();

    setClock("09:00:02");
    await screen.findByText(/0:02$/);

    expect(takeRenderedTexts().filter((text) => !/^[\d:]+0:0[12]$/.test(text))).toEqual([]);
  });
});

describe("a keystroke", () => {
  it("re-renders no other field of a form", async () => {
    const { user } = await renderAppWithJob();
    await pressButton(user, "New job");
    await fillField(user, "Title", "B");
    expect(takeRenderedTexts()).toContain("Client");

    await fillField(user, "Title", "Br");

    expect(takeRenderedTexts()).not.toContain("Client");
  });

  it("re-renders no row that still matches a search", async () => {
    const { user } = await renderAppWithJob();
    await openTab(user, "Jobs");
    await fillField(user, "Search jobs", "b");
    await screen.findByText("Front brakes");
    expect(takeRenderedTexts()).toContain("Front brakes");

    await user.type(screen.getByLabelText("Search jobs"), "rakes");

    expect(takeRenderedTexts()).not.toContain("Front brakes");
  });
});

describe("a write", () => {
  it("refetches only the queries that read tasks when a task is checked", async () => {
    const { user } = await openJob({}, (tx, job) =>
      createRecord(tx, "task", buildTask({ jobId: job.id, title: "Bleed brakes" })),
    );
    const checkbox = await screen.findByRole("checkbox", { name: /Bleed brakes/ });
    await screen.findByRole("button", { name: "Start timer" });
    takeRefetchedQueryNames();

    await user.press(checkbox);
    await screen.findByRole("checkbox", { name: /Bleed brakes/, checked: true });

    expect(takeRefetchedQueryNames()).toEqual([
      "fleet/job",
      "sync/unsyncedCounts",
      "tasks/checklist",
      "tasks/counts",
    ]);
  });

  it("refetches only the sync count when no open screen shows the record", async () => {
    const { database } = await renderAppWithJob();
    await screen.findByText(/Front brakes/);
    takeRefetchedQueryNames();

    await database.write((tx) => createRecord(tx, "expense", buildExpense()));

    await waitFor(() => expect(takeRefetchedQueryNames()).toEqual(["sync/unsyncedCounts"]));
  });
});

it("draws a job's photo list from thumbnails", async () => {
  const { user, standIns, database } = await openJob();
  standIns.photoPicker.setPictures(["receipt"]);
  await selectOption(user, "Photos");

  await pressButton(user, "Choose before photo from library");

  const { props } = await waitFor(() => screen.UNSAFE_getByType(Image));
  const [{ thumbnailPath }] = await database.reader.select().from(mediaFiles);
  expect(props.source.uri).toBe(standIns.files.getUri(thumbnailPath));
});

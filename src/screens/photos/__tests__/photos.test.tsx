import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { countPendingUploads } from "@/database/repositories/media/media-files";
import { mediaFiles } from "@/database/schema/media";
import type { PhotoData } from "@/domain/entities";
import {
  fillField,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildJob, buildPhoto } from "@test/builders/jobs";

async function renderPhotosTab(photos: Partial<PhotoData>[] = [], { online = true } = {}) {
  const app = await renderApp({
    online,
    seed: async (tx) => {
      const job = await createRecord(tx, "job", buildJob({ title: "Front brakes" }));
      for (const photo of photos) {
        await createRecord(
          tx,
          "photo",
          buildPhoto({ jobId: job.id, remoteId: randomUUID(), ...photo }),
        );
      }
    },
  });
  app.standIns.photoPicker.setPictures(["logo"]);
  await openTab(app.user, "Jobs");
  await pressButton(app.user, /Front brakes/);
  await selectOption(app.user, "Photos");
  return app;
}

describe("adding photos", () => {
  it("tags a photo from the camera button as the user chose", async () => {
    const { user } = await renderPhotosTab();

    await pressButton(user, "Take a photo");
    await pressButton(user, /The finished work/);

    expect(await screen.findByRole("button", { name: "After photo" })).toBeOnTheScreen();
  });

  it("adds several photos from the library", async () => {
    const { user, standIns } = await renderPhotosTab();
    standIns.photoPicker.setPictures(["logo", "logo"]);

    await pressButton(user, "Choose before photo from library");

    await waitFor(() =>
      expect(screen.getAllByRole("button", { name: "Before photo" }).length).toBe(2),
    );
  });

  it("links to settings when the camera is denied", async () => {
    const { user, standIns } = await renderPhotosTab();
    standIns.photoPicker.setCameraDenied(true);

    await pressButton(user, "Take before photo with camera");
    await pressButton(user, "Open settings");

    expect(standIns.linking.settingsOpenCount).toBe(1);
  });

  it("offers the library when the camera is denied", async () => {
    const { user, standIns } = await renderPhotosTab();
    standIns.photoPicker.setCameraDenied(true);
    await pressButton(user, "Take a photo");
    await pressButton(user, /The finished work/);

    await pressButton(user, "Choose from library");

    expect(await screen.findByRole("button", { name: "After photo" })).toBeOnTheScreen();
  });

  it("reports a photo that cannot be stored", async () => {
    const { user, standIns } = await renderPhotosTab();
    standIns.files.setStorageFull(true);

    await pressButton(user, "Take before photo with camera");

    expect(await screen.findByText(/Couldn't save 1 photo/)).toBeOnTheScreen();
  });

  it("recovers a photo taken while Android destroyed the app", async () => {
    const { user, standIns, restartApp } = await renderPhotosTab();
    standIns.photoPicker.interruptNextPick();
    await pressButton(user, "Take after photo with camera");

    await restartApp();

    expect(await screen.findByRole("button", { name: "After photo" })).toBeOnTheScreen();
  });

  it("retries a failed upload without user action", async () => {
    const { user, backend, database } = await renderPhotosTab();
    backend.switches.isUnavailable = true;
    await pressButton(user, "Take before photo with camera");
    await waitFor(async () =>
      expect(await database.reader.select().from(mediaFiles)).toMatchObject([{ failureCount: 1 }]),
    );

    backend.switches.isUnavailable = false;

    await waitFor(async () => expect(await countPendingUploads(database.reader)).toBe(0));
  });

  it("counts a photo that has not uploaded in the sign-out warning", async () => {
    const { user } = await renderPhotosTab([], { online: false });
    await pressButton(user, "Take before photo with camera");
    await screen.findByRole("button", { name: "Before photo" });
    await pressButton(user, "Back");
    await openFromMore(user, "Settings");

    await pressButton(user, /Sign out/);

    expect(await screen.findByText(/and 1 photo haven't synced/)).toBeOnTheScreen();
  });
});

describe("a photo from another device", () => {
  it("says that it needs a connection while offline", async () => {
    await renderPhotosTab([{}], { online: false });

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });

  it("says that it is not uploaded yet when the server lacks it", async () => {
    await renderPhotosTab([{}]);

    expect(await screen.findByText("Not uploaded yet")).toBeOnTheScreen();
  });
});

describe("photo viewer", () => {
  const photos: Partial<PhotoData>[] = [
    { kind: "before", caption: "Scored" },
    { kind: "after", caption: "Replaced" },
  ];

  it("moves to the next photo", async () => {
    const { user } = await renderPhotosTab(photos);
    await pressButton(user, "Before photo: Scored");

    await pressButton(user, "Next photo");

    expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
  });

  it("changes a photo's tag and caption", async () => {
    const { user } = await renderPhotosTab(photos);
    await pressButton(user, "Before photo: Scored");
    await pressButton(user, "Edit photo");

    await selectOption(user, "Other");
    await fillField(user, "Caption", "Part label");
    await pressButton(user, "Save");

    expect(await screen.findByLabelText(/^Other photo: Part label/)).toBeOnTheScreen();
  });

  it("restores a deleted photo with Undo", async () => {
    const { user } = await renderPhotosTab([photos[0]]);
    await pressButton(user, "Before photo: Scored");
    await pressButton(user, "Delete photo");
    await screen.findByText(/^Show the problem/);

    await pressButton(user, "Undo");

    expect(await screen.findByRole("button", { name: "Before photo: Scored" })).toBeOnTheScreen();
  });

  it("shows before and after together", async () => {
    const { user } = await renderPhotosTab(photos);

    await pressButton(user, "Compare before and after");

    expect(await screen.findByRole("header", { name: "Before and after" })).toBeOnTheScreen();
    expect(screen.getByText("Scored")).toBeOnTheScreen();
    expect(screen.getByText("Replaced")).toBeOnTheScreen();
  });
});

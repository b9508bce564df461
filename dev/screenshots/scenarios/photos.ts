import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openPhotosTab(page: Page, jobTitle = "Front brakes"): Promise<void> {
  await openTab(page, "Jobs");
  await pressText(page, jobTitle);
  await pressText(page, "Photos");
  await waitForText(page, "The VIN");
  await page.getByLabel("Loading photo").first().waitFor({ state: "detached" });
}

async function openViewer(page: Page): Promise<void> {
  await openPhotosTab(page);
  await pressButton(page, "Before photo: Deep scoring");
  await waitForText(page, "2 of 3");
}

function denyCamera(page: Page): Promise<void> {
  return page.evaluate(() => preview.standIns.photoPicker.setCameraDenied(true));
}

export const scenarios: Scenario[] = [
  { name: "photos", prepare: (page) => openPhotosTab(page) },
  { name: "photos-empty", prepare: (page) => openPhotosTab(page, "No-start diagnosis") },
  {
    name: "photos-offline",
    offline: true,
    prepare: async (page) => {
      await openPhotosTab(page);
      await pressButton(page, "Take before photo with camera");
      await waitForText(page, "1 photo added");
    },
  },
  { name: "photos-viewer", prepare: openViewer },
  { name: "photos-viewer-offline", offline: true, prepare: openViewer },
  {
    name: "photos-viewer-zoomed",
    prepare: async (page) => {
      await openViewer(page);
      await pressButton(page, "Next photo");
      await page.getByRole("img", { name: "After photo: New rotor" }).dblclick();
    },
  },
  {
    name: "photos-edit",
    prepare: async (page) => {
      await openViewer(page);
      await pressButton(page, "Edit photo");
      await waitForText(page, "Caption");
    },
  },
  {
    name: "photos-comparison",
    prepare: async (page) => {
      await openPhotosTab(page);
      await pressButton(page, "Compare before and after");
    },
  },
  {
    name: "photos-camera-menu",
    prepare: async (page) => {
      await openPhotosTab(page);
      await pressButton(page, "Take a photo");
      await waitForText(page, "How you found it");
    },
  },
  {
    name: "photos-camera-denied",
    prepare: async (page) => {
      await openPhotosTab(page);
      await denyCamera(page);
      await pressButton(page, "Take before photo with camera");
      await pressButton(page, "Take a photo");
      await pressText(page, "How you found it");
      await waitForText(page, "Choose from library");
    },
  },
  {
    name: "photos-upload-queue",
    offline: true,
    prepare: async (page) => {
      await openPhotosTab(page);
      await pressButton(page, "Take before photo with camera");
      await waitForText(page, "1 photo added");
      await pressButton(page, "Back");
      await pressButton(page, /^Sync/);
      await waitForText(page, "1 photo to upload");
    },
  },
];

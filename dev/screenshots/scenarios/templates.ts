import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openTemplates(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Templates");
}

async function openBlueprint(page: Page): Promise<void> {
  await openTemplates(page);
  await pressText(page, "Brake fluid flush");
  await waitForText(page, "Procedure notes");
}

export const scenarios: Scenario[] = [
  { name: "templates", prepare: openTemplates },
  { name: "templates-empty", account: "empty", prepare: openTemplates },
  {
    name: "templates-no-match",
    prepare: async (page) => {
      await openTemplates(page);
      await fillField(page, "Search templates", "zamboni");
      await waitForText(page, "No blueprints match");
    },
  },
  { name: "templates-blueprint", prepare: openBlueprint },
  {
    name: "templates-new",
    prepare: async (page) => {
      await openTemplates(page);
      await pressButton(page, "New blueprint");
    },
  },
  {
    name: "templates-step",
    prepare: async (page) => {
      await openBlueprint(page);
      await pressButton(page, "Edit blueprint");
      await pressText(page, /^Check the fluid type/);
    },
  },
  {
    name: "templates-reorder",
    prepare: async (page) => {
      await openBlueprint(page);
      await pressButton(page, "Edit blueprint");
      await pressButton(page, "Reorder");
    },
  },
  {
    name: "templates-preview",
    prepare: async (page) => {
      await openBlueprint(page);
      await pressButton(page, "Edit blueprint");
      await pressText(page, "Preview");
    },
  },
];

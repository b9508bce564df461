import { z } from "zod/v3";

import { createTextSchema } from "./fields";

const MAX_TITLE_LENGTH = 200;
const REQUIRED_MESSAGE = "Enter what needs doing.";

export const taskSchema = z.object({
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH, requiredMessage: REQUIRED_MESSAGE }),
});

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Each line that is not blank becomes a task. */
export const newTasksSchema = z.object({
  titles: createTextSchema({ maxLength: 5000, requiredMessage: REQUIRED_MESSAGE })
    .transform(splitLines)
    .refine(
      (titles) => titles.every((title) => title.length <= MAX_TITLE_LENGTH),
      `Keep each task to ${MAX_TITLE_LENGTH} characters or fewer.`,
    ),
});

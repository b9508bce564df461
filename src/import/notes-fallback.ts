import type { z } from "zod/v3";

import type { ImportField } from "./import-fields";
import {
  describeIssues,
  formatLabeledCell,
  listCells,
  type MappedRow,
  type ParsedRow,
} from "./mapped-rows";

/** Parses `values`. An invalid value of `optionalFields` moves into the notes, so the record is kept. */
export function parseWithNotesFallback<Data>(
  row: MappedRow,
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>,
  values: { notes: string },
  optionalFields: readonly ImportField[],
): ParsedRow<Data> {
  const { data, error } = schema.safeParse(values);
  if (!error) return { row, data, problems: [] };

  const invalidFields = optionalFields.filter((field) =>
    error.issues.some(({ path }) => path[0] === field),
  );
  const movedLines = invalidFields.map((field) => formatLabeledCell(listCells(row, field)[0]));
  const retry = schema.safeParse({
    ...values,
    ...Object.fromEntries(invalidFields.map((field) => [field, ""])),
    notes: [values.notes, ...movedLines].join("\n"),
  });
  const problems = describeIssues(row, error);
  return {
    row,
    data: retry.data,
    problems: retry.success ? [...problems, "Saved in the notes instead."] : problems,
  };
}

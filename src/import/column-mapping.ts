import type { ImportKind } from "@/domain/entities";

import { FIELD_DEFINITIONS, FIELDS_BY_KIND, type ImportField } from "./import-fields";

/** The field of each column, by column index. Undefined leaves the column out. */
export type ColumnMapping = readonly (ImportField | undefined)[];

const NAME_FIELDS: Record<ImportKind, ImportField[]> = {
  clients: ["name", "firstName", "lastName", "company"],
  parts: ["partName", "partNumber"],
};

/** "Part No.", "part_number" and "Part #" all give "partnumber". */
function normalizeHeader(header: string): string {
  return (
    header
      .toLowerCase()
      // A remark in brackets is dropped, unless it names a unit that the app does not use.
      .replace(/[([](?!km|kilomet|cents).*[)\]]|_/g, " ")
      .replace(/#|\b(no|num)\b/g, "number")
      .replace(/qty/g, "quantity")
      .replace(/[^a-z0-9]/g, "")
      // Square appends the name of a location to these headers.
      .replace(/^(currentquantity|stockalertcount).+/, "$1")
  );
}

function parseAliases(aliases: string): string[] {
  return aliases.split(",").map(normalizeHeader);
}

const KNOWN_ALIASES = Object.values(FIELD_DEFINITIONS).flatMap(({ aliases }) =>
  parseAliases(aliases),
);

/** Numbered headers, such as "Phone 1 - Value", match without their number. */
function findAlias(header: string): string | undefined {
  const key = normalizeHeader(header);
  return [key, key.replace(/\d/, "")].find((candidate) => KNOWN_ALIASES.includes(candidate));
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => findAlias(cell) ?? [])).size;
}

export function suggestMapping(kind: ImportKind, headers: readonly string[]): ColumnMapping {
  const headerAliases = headers.map(findAlias);
  const fieldsByColumn = new Map<number, ImportField>();
  for (const field of FIELDS_BY_KIND[kind]) {
    const { aliases, isRepeatable } = FIELD_DEFINITIONS[field];
    const columnIndexes = parseAliases(aliases).flatMap((alias) =>
      [...headers.keys()].filter((index) => headerAliases[index] === alias),
    );
    for (const index of isRepeatable ? columnIndexes : columnIndexes.slice(0, 1)) {
      fieldsByColumn.set(index, field);
    }
  }
  return headers.map((_header, index) => fieldsByColumn.get(index));
}

/** Maps one column to `field`, and unmaps any other column of a field that is not repeatable. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | undefined,
): ColumnMapping {
  const displacedField = field && !FIELD_DEFINITIONS[field].isRepeatable ? field : undefined;
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === displacedField ? undefined : currentField;
  });
}

export function hasNameColumn(kind: ImportKind, mapping: ColumnMapping): boolean {
  return NAME_FIELDS[kind].some((field) => mapping.includes(field));
}

/** The kind that recognizes more of `headers`; `preferredKind` wins a tie. */
export function suggestKind(preferredKind: ImportKind, headers: readonly string[]): ImportKind {
  const otherKind = preferredKind === "clients" ? "parts" : "clients";
  const countMatches = (kind: ImportKind) => suggestMapping(kind, headers).filter(Boolean).length;
  return countMatches(otherKind) > countMatches(preferredKind) ? otherKind : preferredKind;
}

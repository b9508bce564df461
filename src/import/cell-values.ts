/** How the numbers of one file mark their decimals. */
export type DecimalStyle = "point" | "comma" | "mixed" | "unknown";

const MAX_SHOWN_LENGTH = 40;
const PLACEHOLDER_PATTERN = /^(#?n\/a|#?N\/A|NA|NULL|null|NaN|None|none|[-–—]+)$/;
const INVISIBLE_PATTERN = /[\u200b\ufeff\u001a]/g;
/** One separator before exactly three digits: either thousands or decimals. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Trims `cell` and removes the marks that make a spreadsheet read it as text: `'+1` and `="007"`. */
export function cleanCell(cell: string): string {
  return cell
    .replace(INVISIBLE_PATTERN, "")
    .replace(/\u00a0/g, " ")
    .trim()
    .replace(/^'(?=[=+\-@\d])|^="(.*)"$/, "$1");
}

/** The start of `cell` on one line, for a message or a sample. */
export function shortenCell(cell: string): string {
  const line = cell.replace(/\s+/g, " ");
  return line.length > MAX_SHOWN_LENGTH ? `${line.slice(0, MAX_SHOWN_LENGTH)}…` : line;
}

/** True for text that stands for "no value", such as "N/A". */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Removes dollar signs, "miles" and digit grouping by spaces, and writes a negative with "-". */
function removeNumberDecoration(cell: string): string {
  return (
    cell
      .replace(/US\$|USD|\$|mi(les)?\.?$/gi, "")
      .replace(/(\d)[\s'’](?=\d{3}\b)/g, "$1")
      .replace("−", "-")
      .trim()
      .replace(/^\(\s*(.*?)\s*\)$|^(.+)-$/, "-$1$2")
      .replace(/^\+/, "")
      // Excel's accounting format writes zero as "$ -".
      .replace(/^-$/, "0")
  );
}

/** Judges by the cells that can be read only one way, such as "12.50" or "1.250,00". */
export function findDecimalStyle(numericCells: Iterable<string>): DecimalStyle {
  const separators = new Set<string | undefined>();
  for (const cell of numericCells) {
    separators.add(/([.,])\d{1,2}\D*$/.exec(cell)?.[1]);
  }
  if (separators.has(".")) return separators.has(",") ? "mixed" : "point";
  return separators.has(",") ? "comma" : "unknown";
}

/** Rewrites `cell` as it would be typed into a form. Returns null if its value is ambiguous. */
export function normalizeNumber(cell: string, style: DecimalStyle): string | null {
  const text = removeNumberDecoration(cell);
  if (!AMBIGUOUS_PATTERN.test(text) || style === "point") return text;
  const isUsThousands = text.includes(",") && (style === "unknown" || cell.includes("$"));
  if (isUsThousands) return text;
  return style === "comma" ? text.replace(".", "").replace(",", ".") : null;
}

/** Blank is false. Returns undefined for text that is neither yes nor no. */
export function parseBoolean(cell: string): boolean | undefined {
  if (/^(y|yes|t|true|1|x|exempt)$/i.test(cell)) return true;
  return /^(n|no|f|false|0|taxable|)$/i.test(cell) ? false : undefined;
}

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup that `html` inserts unescaped. Construct it directly only from constants. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` render as nothing, so that `condition && value` works. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (value instanceof Html) return value.markup;
  if (typeof value === "object") return value.map(serializeValue).join("");
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A tagged template that escapes every interpolated value that is not itself `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(""),
  );
}

/** Joins the `details` that are present: "Dana Ruiz · 2019 Honda CR-V". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** "1 vehicle" or "12 vehicles". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? noun : `${noun}s`}`;
}

/** Formats a figure, or gives a dash for one that is still loading or does not apply. */
export function formatFigure<T>(value: T | null | undefined, format: (value: T) => string): string {
  return value === undefined || value === null ? "–" : format(value);
}

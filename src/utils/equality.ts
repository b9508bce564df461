export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Compares JSON values. Key order is ignored, and an `undefined` property equals a missing one. */
export function isDeepEqual(value: unknown, other: unknown): boolean {
  if (!isObject(value) || !isObject(other)) {
    return value === other;
  }
  return Object.keys({ ...value, ...other }).every((key) => isDeepEqual(value[key], other[key]));
}

import { assertWellFormed } from "./obd-error";

export function parseHexBytes(hex: string): number[] {
  assertWellFormed(/^([0-9A-F]{2})+$/.test(hex), `Expected hexadecimal bytes, got "${hex}"`);
  return Array.from(hex.matchAll(/../g), ([digits]) => parseInt(digits, 16));
}

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, "0");
}

/** Decodes `bytes` as a big-endian unsigned integer. */
export function decodeUnsigned(bytes: readonly number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** `bitIndex` 0 is the least significant bit. */
export function isBitSet(value: number, bitIndex: number): boolean {
  return ((value >>> bitIndex) & 1) === 1;
}

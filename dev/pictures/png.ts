import { zlibSync } from "fflate";

/** Red, green and blue, each from 0 to 255. */
export type Color = [number, number, number];

/** Gives the color at a point. The origin is the center, and the shorter side spans -1 to 1. */
type Shader = (x: number, y: number) => Color;

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 8, truecolor, deflate, adaptive filtering, no interlacing. */
const HEADER_OPTIONS = [8, 2, 0, 0, 0];

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function calculateCrc32(bytes: number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc;
}

function encodeChunk(type: string, data: number[]): number[] {
  const body = Array.from(type, (character) => character.charCodeAt(0)).concat(data);
  return encodeUint32(data.length).concat(body, encodeUint32(calculateCrc32(body)));
}

export function renderPng(width: number, height: number, shader: Shader): Uint8Array<ArrayBuffer> {
  // Each row starts with its filter type, which stays 0 for none.
  const rowLength = 1 + width * 3;
  const pixels = new Uint8ClampedArray(rowLength * height);
  const scale = 2 / Math.min(width, height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const color = shader((column - width / 2) * scale, (row - height / 2) * scale);
      pixels.set(color, row * rowLength + 1 + column * 3);
    }
  }
  return Uint8Array.from(
    SIGNATURE.concat(
      encodeChunk("IHDR", [...encodeUint32(width), ...encodeUint32(height), ...HEADER_OPTIONS]),
      encodeChunk("IDAT", Array.from(zlibSync(new Uint8Array(pixels.buffer)))),
      encodeChunk("IEND", []),
    ),
  );
}

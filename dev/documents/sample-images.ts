import { SAMPLE_LOGO_ID } from "./sample";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="20" fill="#C2410C"/>
  <path d="M50 16 79 33v34L50 84 21 67V33z" fill="#FFF"/>
  <circle cx="50" cy="50" r="16" fill="#C2410C"/>
</svg>`;

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
  <rect width="160" height="120" fill="#374151"/>
  <circle cx="80" cy="60" r="48" fill="#B6BCC6"/>
  <circle cx="80" cy="60" r="22" fill="#6B7280"/>
  <circle cx="80" cy="60" r="8" fill="#1F2937"/>
  <path d="M112 30a44 44 0 0 1 0 60" fill="none" stroke="#B91C1C" stroke-width="18"/>
</svg>`;

export async function readSampleImage(mediaId: string): Promise<string> {
  const svg = mediaId === SAMPLE_LOGO_ID ? LOGO_SVG : PHOTO_SVG;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
}

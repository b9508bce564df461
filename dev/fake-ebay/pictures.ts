function createPictureUrl(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" fill="#F8FAFC"/>${shapes}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
}

function drawPad(offsetY: number): string {
  return `<g transform="translate(0 ${offsetY})">
    <path d="M10 14Q50-4 90 14L84 32Q50 22 16 32Z" fill="#1F2937"/>
    <path d="M20 14Q50 3 80 14L77 26Q50 19 23 26Z" fill="#8B8F98"/>
    <path d="M50 8V23" stroke="#1F2937" stroke-width="2"/>
  </g>`;
}

function drawLugHole(angle: number): string {
  return `<circle cx="50" cy="36" r="2.5" fill="#F8FAFC" transform="rotate(${angle} 50 50)"/>`;
}

/** Data URLs, so that showing a listing needs no image host. */
export const PART_PICTURES = {
  pads: createPictureUrl(drawPad(14) + drawPad(48)),
  rotor: createPictureUrl(`
    <circle cx="50" cy="50" r="40" fill="#C3C8D0" stroke="#6B7280" stroke-width="2"/>
    <circle cx="50" cy="50" r="21" fill="#374151"/>
    <circle cx="50" cy="50" r="8" fill="#F8FAFC"/>
    ${[0, 72, 144, 216, 288].map(drawLugHole).join("")}`),
  filter: createPictureUrl(`
    <rect x="28" y="16" width="44" height="66" rx="10" fill="#1D4ED8"/>
    <rect x="28" y="42" width="44" height="16" fill="#E5E7EB"/>
    <rect x="25" y="76" width="50" height="8" rx="2" fill="#9CA3AF"/>`),
};

import type { Page } from "@playwright/test";

/** One SVG path per stroke, in the pad's coordinates. */
const STROKE_PATHS = [
  "M62 52 C60 75 56 98 50 118",
  "M48 56 C80 38 104 62 94 90 C88 108 68 122 44 116",
  "M122 94 C106 88 98 116 110 113 C116 110 120 100 122 95 C118 118 128 116 134 94 L131 113 C138 92 148 90 146 104 C145 118 154 112 160 100 C164 92 172 93 172 95 C156 90 152 118 164 112 C168 108 171 100 172 96 C168 118 178 114 184 106",
  "M206 54 L196 116",
  "M200 58 C228 40 238 74 202 86 C212 92 214 124 228 110 C232 104 234 98 234 94 C228 118 242 118 248 94 C243 118 254 116 260 95 C256 118 266 114 272 98 C284 90 284 102 274 110 C292 108 280 140 266 136 C262 126 286 112 300 102",
  "M262 80 L263 78",
];

const SAMPLE_DISTANCE = 9;

/** Signs on the open signature pad with the mouse. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByLabel("Signature pad");
  await pad.hover();
  const strokes = await pad.evaluate(
    (element, { paths, sampleDistance }) => {
      const { left, top } = element.getBoundingClientRect();
      return paths.map((pathData) => {
        const path = document.createElementNS("http://www.w3.org/2000/svg", "path");
        path.setAttribute("d", pathData);
        const pointCount = Math.ceil(path.getTotalLength() / sampleDistance) + 1;
        return Array.from({ length: pointCount }, (_, index) => {
          const { x, y } = path.getPointAtLength(index * sampleDistance);
          return { x: left + x, y: top + y };
        });
      });
    },
    { paths: STROKE_PATHS, sampleDistance: SAMPLE_DISTANCE },
  );

  for (const [firstPoint, ...points] of strokes) {
    await page.mouse.move(firstPoint.x, firstPoint.y);
    await page.mouse.down();
    for (const { x, y } of points) {
      await page.mouse.move(x, y);
    }
    await page.mouse.up();
  }
}

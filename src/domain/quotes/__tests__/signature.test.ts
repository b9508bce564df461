import { buildSignaturePath, calculateSignatureLayout, isSignatureDrawn } from "../signature";

function buildStroke(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe("isSignatureDrawn", () => {
  it("rejects an empty pad", () => {
    expect(isSignatureDrawn([])).toBe(false);
  });

  it("rejects an accidental touch", () => {
    expect(isSignatureDrawn([buildStroke([50, 50], [53, 51])])).toBe(false);
  });

  it("accepts a single horizontal stroke", () => {
    expect(isSignatureDrawn([buildStroke([50, 50], [150, 50])])).toBe(true);
  });
});

describe("buildSignaturePath", () => {
  it("draws a one-point stroke as a zero-length line", () => {
    expect(buildSignaturePath([buildStroke([5, 8])])).toBe("M5.0 8.0L5.0 8.0");
  });
});

describe("calculateSignatureLayout", () => {
  it("crops to the strokes and keeps their proportions", () => {
    const layout = calculateSignatureLayout([buildStroke([100, 40], [220, 70])]);

    expect(layout).toEqual({ width: 492, height: 132, strokes: [buildStroke([6, 6], [486, 126])] });
  });

  it("gives a horizontal stroke a finite size", () => {
    const layout = calculateSignatureLayout([buildStroke([0, 40], [100, 40])]);

    expect(layout).toMatchObject({ width: 492, height: 12 });
  });
});

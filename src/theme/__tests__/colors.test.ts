import { surfaceColors, toneColors } from "../colors";

const WCAG_AA_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("calculates the published contrast of the lightest AA gray on white", () => {
  expect(calculateContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(["light", "dark"] as const)("the %s color scheme", (colorScheme) => {
  describe.each(Object.entries(surfaceColors[colorScheme]))(
    "on the %s surface",
    (_surface, colors) => {
      it.each([
        ["text", "background"],
        ["label", "background"],
        ["muted", "background"],
        ["link", "background"],
        ["success", "background"],
        ["warning", "background"],
        ["danger", "background"],
        ["label", "fill"],
        ["muted", "fill"],
        ["muted", "input"],
        ["link", "selected"],
        ["onPrimary", "primary"],
        ["onPrimary", "successButton"],
        ["onPrimary", "destructiveButton"],
      ] as const)("gives %s on %s AA contrast", (foreground, background) => {
        const contrast = calculateContrast(colors[foreground], colors[background]);

        expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
      });
    },
  );

  it("gives a toast's Undo link AA contrast", () => {
    const { link, toast } = surfaceColors[colorScheme].header;

    expect(calculateContrast(link, toast)).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
  });

  it.each(Object.entries(toneColors[colorScheme]))(
    "gives %s text AA contrast on its tint",
    (_tone, { text, tint }) => {
      expect(calculateContrast(text, tint)).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
    },
  );
});

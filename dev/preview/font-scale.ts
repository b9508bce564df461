import { Dimensions, Platform } from "react-native";

import { getMaxFontScale, type TextVariant, typography } from "@/theme/typography";

const TEXT_VARIANTS = Object.keys(typography) as TextVariant[];
const UNTAGGED_TEXT_SELECTOR =
  ":is([dir=auto], input, textarea):not([data-variant], [role=tab] *, [aria-hidden=true] *)";

let currentFontScale = 1;
let textObserver: MutationObserver | undefined;

if (Platform.OS === "web") {
  // react-native-web always reports 1. This listener runs before those of `useWindowDimensions`.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
}

function findVariant({ fontFamily, fontSize }: CSSStyleDeclaration): TextVariant | undefined {
  return TEXT_VARIANTS.find(
    (variant) =>
      fontFamily.includes(typography[variant].fontFamily) &&
      fontSize === `${typography[variant].fontSize}px`,
  );
}

function tagTextElements(): void {
  document.querySelectorAll<HTMLElement>(UNTAGGED_TEXT_SELECTOR).forEach((element) => {
    element.dataset.variant = findVariant(getComputedStyle(element)) ?? "none";
  });
}

function buildStyleSheet(fontScale: number): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  for (const variant of TEXT_VARIANTS) {
    const style = typography[variant];
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    styleSheet.insertRule(`[data-variant=${variant}] {
      font-size: ${style.fontSize * scale}px !important;
      line-height: ${"lineHeight" in style ? `${style.lineHeight * scale}px` : "normal"} !important;
    }`);
  }
  return styleSheet;
}

/**
 * Imitates the phone's text size setting in a browser. Tab labels keep their size, and
 * `adjustsFontSizeToFit` and a component's own `maxFontSizeMultiplier` have no effect.
 */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  textObserver?.disconnect();
  document.adoptedStyleSheets = [];
  if (fontScale !== 1) {
    tagTextElements();
    textObserver = new MutationObserver(tagTextElements);
    textObserver.observe(document.body, { childList: true, subtree: true });
    document.adoptedStyleSheets = [buildStyleSheet(fontScale)];
  }
  window.visualViewport?.dispatchEvent(new Event("resize"));
}

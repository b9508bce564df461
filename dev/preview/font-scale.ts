import { Dimensions, Platform, StyleSheet, type TextProps } from "react-native";

import { findTextProps } from "./text-props";

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
const MIN_FIT_SCALE = 0.25;
const FIT_SCALE_STEP = 0.025;

let currentFontScale = 1;
let textObserver: MutationObserver | undefined;

if (Platform.OS === "web") {
  // react-native-web always reports 1. This listener runs before those of `useWindowDimensions`.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
}

function getTextScale({ allowFontScaling = true, maxFontSizeMultiplier }: TextProps): number {
  return allowFontScaling ? Math.min(currentFontScale, maxFontSizeMultiplier || Infinity) : 1;
}

function applyTextScale(element: HTMLElement, props: TextProps, scale: number): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (fontSize) element.style.fontSize = `${fontSize * scale}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
}

function shrinkTextToFit(element: HTMLElement, props: TextProps): void {
  let scale = getTextScale(props);
  while (element.scrollWidth > element.clientWidth && scale > MIN_FIT_SCALE) {
    scale -= FIT_SCALE_STEP;
    applyTextScale(element, props, scale);
  }
}

function updateTextSizes(): void {
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].flatMap((element) => {
    const props = findTextProps(element);
    return props ? [{ element, props }] : [];
  });
  for (const { element, props } of texts) {
    applyTextScale(element, props, getTextScale(props));
  }
  // The width available to a text depends on the scaled sizes of its siblings.
  for (const { element, props } of texts) {
    if (props.adjustsFontSizeToFit) shrinkTextToFit(element, props);
  }
}

/**
 * Imitates the phone's text size setting in a browser, with `allowFontScaling`,
 * `maxFontSizeMultiplier` and, for single-line text, `adjustsFontSizeToFit`.
 */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  if (!textObserver) {
    textObserver = new MutationObserver(updateTextSizes);
    textObserver.observe(document.body, { characterData: true, childList: true, subtree: true });
    window.visualViewport?.addEventListener("resize", updateTextSizes);
  }
  window.visualViewport?.dispatchEvent(new Event("resize"));
}

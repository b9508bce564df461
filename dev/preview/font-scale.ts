import { Dimensions, Platform, type TextProps } from "react-native";

import { findTextProps } from "./text-props";

/** A text element with its unscaled metrics, in pixels. */
interface MeasuredText {
  element: HTMLElement;
  props: TextProps;
  fontSize: number;
  /** NaN for `normal`. */
  lineHeight: number;
}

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

function measureText(element: HTMLElement): MeasuredText {
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    props: findTextProps(element) ?? {},
    fontSize: parseFloat(fontSize),
    lineHeight: parseFloat(lineHeight),
  };
}

/** A rule in index.html applies the variables, which leaves React's inline styles intact. */
function applyTextScale({ element, fontSize, lineHeight }: MeasuredText, scale: number): void {
  if (scale === 1) return;
  element.style.setProperty("--font-size", `${fontSize * scale}px`);
  element.style.setProperty("--line-height", lineHeight ? `${lineHeight * scale}px` : "normal");
  element.toggleAttribute("data-scaled", true);
}

/** `scrollWidth` is rounded, so it misses an overflow of less than a pixel. */
function isTextOverflowing(element: HTMLElement): boolean {
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  return textRange.getBoundingClientRect().width > element.getBoundingClientRect().width;
}

function shrinkTextToFit(text: MeasuredText): void {
  let scale = getTextScale(text.props);
  while (isTextOverflowing(text.element) && scale > MIN_FIT_SCALE) {
    scale -= FIT_SCALE_STEP;
    applyTextScale(text, scale);
  }
}

function updateTextSizes(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute("data-scaled"));
  const texts = elements.map(measureText);
  texts.forEach((text) => applyTextScale(text, getTextScale(text.props)));
  // The width available to a text depends on the scaled sizes of its siblings.
  texts.filter(({ props }) => props.adjustsFontSizeToFit).forEach(shrinkTextToFit);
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

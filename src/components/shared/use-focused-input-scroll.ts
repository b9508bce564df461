import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type RefObject, useRef } from "react";
import { type LayoutChangeEvent, TextInput, type View } from "react-native";

interface FocusedInputScroll {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** For the scroll view's `onLayout`. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Room under an input for its hint or error message. */
const INPUT_CLEARANCE = 32;

/**
 * Keeps the focused input visible while a sheet's scroll view shrinks. A tall sheet shrinks to fit
 * above the keyboard, and neither iOS nor the sheet library then scrolls it.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function handleLayout(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const hasShrunk = viewportHeight < viewportHeightRef.current;
    viewportHeightRef.current = viewportHeight;
    if (!hasShrunk || !contentRef.current) return;

    // The callback does not run for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow = top + height + INPUT_CLEARANCE - viewportHeight;
        if (overflow > 0) {
          scrollViewRef.current?.scrollTo({ y: Math.min(overflow, top), animated: false });
        }
      },
    );
  }

  return { scrollViewRef, contentRef, handleLayout };
}

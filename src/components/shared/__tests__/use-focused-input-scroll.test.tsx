import { renderHook } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { useFocusedInputScroll } from "../use-focused-input-scroll";

function renderScrollView({ inputTop, inputHeight = 48 }) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_content, onMeasure) => onMeasure(0, inputTop, 320, inputHeight),
  });
  const { scrollViewRef, contentRef, handleLayout } =
    renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  scrollViewRef.current = { scrollTo };
  contentRef.current = {};
  const setViewportHeight = (height) => handleLayout({ nativeEvent: { layout: { height } } });
  setViewportHeight(500);
  return { scrollTo, setViewportHeight };
}

it("scrolls to an input that the keyboard pushes out of the viewport", () => {
  const { scrollTo, setViewportHeight } = renderScrollView({ inputTop: 420 });

  setViewportHeight(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
});

it("shows the top of an input that is taller than the viewport", () => {
  const { scrollTo, setViewportHeight } = renderScrollView({ inputTop: 100, inputHeight: 300 });

  setViewportHeight(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 100, animated: false });
});

it("does not scroll when the input still fits", () => {
  const { scrollTo, setViewportHeight } = renderScrollView({ inputTop: 40 });

  setViewportHeight(200);

  expect(scrollTo).not.toHaveBeenCalled();
});

it("does not scroll when the viewport grows", () => {
  const { scrollTo, setViewportHeight } = renderScrollView({ inputTop: 900 });

  setViewportHeight(600);

  expect(scrollTo).not.toHaveBeenCalled();
});

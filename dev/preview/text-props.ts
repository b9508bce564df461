import { Text, TextInput, type TextProps } from "react-native";

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/**
 * Returns the props of the `Text` or `TextInput` that rendered `element`. react-native-web passes
 * no font scaling prop to the DOM, so they are read from React's fiber, as React DevTools does.
 */
export function findTextProps(element: HTMLElement): TextProps | undefined {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps;
}

import { createContext } from "react";

/** The padding that scrolling content needs to end clear of the home bar and a floating button. */
export const BottomInsetContext = createContext(0);

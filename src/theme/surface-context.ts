import { createContext } from "react";

import type { Surface } from "./colors";

/** Provided by each component that paints a background, so that its content picks matching colors. */
export const SurfaceContext = createContext<Surface>("page");

import { createContext, type ReactNode } from "react";

/** Header content that a Screen hands to its PagedList, so that it scrolls with the items. */
export const ListHeaderContext = createContext<ReactNode>(null);

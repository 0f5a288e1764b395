import { createContext } from "react";

/** Carries the enclosing ScrollContent's `scrollToView(view)`. */
export const ScrollContext = createContext(null);

import { Children, useDeferredValue } from "react";

/**
 * Draws the top of a long run of children at once, and the others straight after the screen has appeared. A browser
 * starts with the `first` few and measures. A phone draws `firstOnPhone`, by default all.
 */
export default function TopFirst({ firstOnPhone = Infinity, children }) {
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, firstOnPhone));
}

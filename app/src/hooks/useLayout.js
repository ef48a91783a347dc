import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { sizes } from "../constants/theme";

/** How much of the window's width the rail and the case list take. */
export const SideWidthContext = createContext(0);

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

export const usePaneWidth = () => useWindowDimensions().width - use(SideWidthContext);

export const useHasTwoColumns = () => usePaneWidth() >= sizes.twoColumns;

/** How many rows a list needs to fill the window, beside the other things on its screen. */
export const useRowsInView = ({ rowHeight, otherHeight }) =>
  Math.max(1, Math.ceil((useWindowDimensions().height - otherHeight) / rowHeight));

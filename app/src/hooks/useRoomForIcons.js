import { usePaneWidth } from "./useLayout";

const NARROWEST_WITH_ICONS = 360;

/** On the smallest phones a row that ends in an amount gives its icon's room to its words. */
export const useRoomForIcons = () => usePaneWidth() >= NARROWEST_WITH_ICONS;

import { useFocusEffect } from "@react-navigation/native";
import useLatestCallback from "use-latest-callback";

/** Runs `work` when the screen comes into sight, which for one that is drawn ahead is later than its mounting. */
export const useWhenShown = (work) => useFocusEffect(useLatestCallback(() => void work()));

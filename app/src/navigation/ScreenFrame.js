import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { ChangesContext, useChanges } from "../hooks/useSynced";
import { createSignal, gathered } from "../sync/signal";
import { systemClock } from "../sync/systemClock";
import ScreenCover from "./ScreenCover";

const COVERED_DELAY = 1000;

/** Keeps a covered screen out of the top one's way: it hears of changes a moment later, or when it is uncovered. */
export default function ScreenFrame({ children }) {
  const isOnTop = useIsFocused();
  const onChange = useChanges();
  const [{ emit, listen }] = useState(createSignal);

  useLayoutEffect(() => {
    if (isOnTop) emit();
    return onChange(isOnTop ? emit : gathered(emit, COVERED_DELAY, systemClock));
  }, [isOnTop, onChange, emit]);

  return (
    <ScreenCover isCovered={!isOnTop}>
      <ChangesContext value={listen}>{children}</ChangesContext>
    </ScreenCover>
  );
}

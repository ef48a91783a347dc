import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import Cover from "../components/common/Cover";
import { ChangesContext, useChanges } from "../hooks/useSynced";
import { createSignal, gathered } from "../sync/signal";
import { systemClock } from "../sync/systemClock";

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
    <Cover screen isCovered={!isOnTop}>
      <ChangesContext value={listen}>{children}</ChangesContext>
    </Cover>
  );
}

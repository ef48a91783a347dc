import { useLayoutEffect, useState } from "react";
import { ChangesContext, useChanges } from "../../hooks/useSynced";
import { createSignal, gathered } from "../../sync/signal";
import { systemClock } from "../../sync/systemClock";
import Cover from "./Cover";

const COVERED_DELAY = 1000;

/** Keeps a covered screen out of the shown one's way: it hears of changes a moment later, or when it is uncovered. */
export default function Coverable({ isCovered, subject, children }) {
  const onChange = useChanges();
  const [{ emit, listen }] = useState(createSignal);

  useLayoutEffect(() => {
    if (!isCovered) emit();
    return onChange(isCovered ? gathered(emit, COVERED_DELAY, systemClock) : emit);
  }, [isCovered, onChange, emit]);

  return (
    <Cover screen isCovered={isCovered} subject={subject}>
      <ChangesContext value={listen}>{children}</ChangesContext>
    </Cover>
  );
}

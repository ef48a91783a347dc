import { useCallback, useState } from "react";

/** The `ahead` of a OneOf, and the function with which a Tappable's `drawAhead` puts a name there. */
export function useDrawnAhead() {
  const [ahead, setAhead] = useState([]);
  const drawAhead = useCallback((name) => {
    setAhead([name]);
    return () => setAhead((names) => names.filter((other) => other !== name));
  }, []);
  return [ahead, drawAhead];
}

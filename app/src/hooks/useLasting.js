import { useEffect, useState } from "react";

const MOMENT = 1200;

/** True once a condition has held for a moment, so that a state which passes quickly never shows. */
export function useLasting(condition, moment = MOMENT) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLasted(true), moment);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, moment]);
  return condition && hasLasted;
}

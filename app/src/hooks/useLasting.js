import { useEffect, useState } from "react";

const MOMENT = 1200;

/** True once a condition has held for a moment, so that a state which passes quickly never shows. */
export function useLasting(condition) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = condition ? setTimeout(() => setLasted(true), MOMENT) : undefined;
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}

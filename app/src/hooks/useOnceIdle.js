import { startTransition, useEffect, useState } from "react";

const PAUSE = 200;

/** Follows a value a moment late, and gives way to anything more urgent. It starts out undefined. */
export function useOnceIdle(value) {
  const [late, setLate] = useState();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLate(value)), PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return late;
}

import { useState } from "react";

/** A record, or its last copy once it has been deleted. */
export function useLastSeen(current) {
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);
  return current ?? lastSeen;
}

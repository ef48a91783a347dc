import { useState } from "react";

/** The first few `items` as `shown`, and the `action` of a Section that unfolds the rest. */
export function useFolded(items, few) {
  const [showsAll, setShowsAll] = useState(false);
  const label = showsAll ? "Show fewer" : `See all ${items.length}`;
  return {
    shown: showsAll ? items : items.slice(0, few),
    action: items.length > few && { label, onPress: () => setShowsAll(!showsAll) },
  };
}

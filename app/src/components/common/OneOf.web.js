import { useDeferredValue } from "react";
import Cover from "./Cover";

export default function OneOf({ shown, ahead, fills, children: draw }) {
  // Taking the last one down can wait for the paint.
  const last = useDeferredValue(shown);
  return (
    <div className={fills ? "one-of fills" : "one-of"}>
      {[...new Set([shown, last, ...ahead])].sort().map((name) => (
        <Cover key={name} isCovered={name !== shown}>
          {draw(name)}
        </Cover>
      ))}
    </div>
  );
}

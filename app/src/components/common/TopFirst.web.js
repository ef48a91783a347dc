import { Children, startTransition, use, useLayoutEffect, useRef, useState } from "react";
import { afterPaint } from "../../services/afterPaint";
import { createSignal } from "../../sync/signal";
import { ShownContext } from "./Cover.web";

// A browser can measure before it paints, so here children are added until they reach the fold.

const ROOM = { height: "100vh", width: "100%", flexShrink: 0 };
const grew = createSignal();

const foldFor = (room) => room.closest(".scroller")?.getBoundingClientRect().bottom ?? innerHeight;

const isInView = (room) => !room.closest(".covered") && room.getBoundingClientRect().top < foldFor(room);

/** Holds the place of the children to come, which keeps whatever follows them below the fold. */
function Rest({ onInView, onPainted }) {
  const room = useRef();
  const shown = use(ShownContext);
  useLayoutEffect(() => {
    const look = () => isInView(room.current) && onInView();
    look();
    return grew.listen(look);
  }, [onInView]);
  useLayoutEffect(() => void shown.then(afterPaint).then(onPainted));
  return <div ref={room} style={ROOM} />;
}

export default function TopFirst({ first, children }) {
  const all = Children.toArray(children);
  const [count, setCount] = useState(all.length > first ? first : Infinity);
  const isWhole = count >= all.length;
  const wasWhole = useRef(isWhole);

  useLayoutEffect(() => {
    if (isWhole && !wasWhole.current) grew.emit();
  }, [isWhole]);

  if (isWhole) return all;
  return [
    ...all.slice(0, count),
    <Rest
      key="rest"
      onInView={() => setCount((drawn) => Math.max(drawn, count + 1 + Math.floor(count / 2)))}
      onPainted={() => startTransition(() => setCount(Infinity))}
    />,
  ];
}

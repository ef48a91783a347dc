import { useInsertionEffect, useRef } from "react";

/** An object that keeps its identity until one of its values changes. Its functions always call the latest ones. */
export function useSteady(members) {
  const drawn = useRef({ members, steady: {} });
  const former = drawn.current.steady;
  const forwarding =
    (name) =>
    (...given) =>
      drawn.current.members[name](...given);

  const entries = Object.entries(members).map(([name, value]) => [
    name,
    typeof value === "function" ? (former[name] ?? forwarding(name)) : value,
  ]);
  const steady = entries.every(([name, value]) => value === former[name])
    ? former
    : Object.fromEntries(entries);
  useInsertionEffect(() => void (drawn.current = { members, steady }));
  return steady;
}

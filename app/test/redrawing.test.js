import { act, render, renderHook } from "@testing-library/react-native";
import { memo } from "react";
import { useWhileVisible } from "../src/hooks/useRead";
import { SessionContext } from "../src/hooks/useSession";
import { useSteady } from "../src/hooks/useSteady";

afterEach(() => jest.useRealTimers());

test("work that repeats while visible follows the props of a memo component", () => {
  jest.useFakeTimers();
  const session = { workspace: { onChange: () => () => {}, connection: { isOnline: () => true } } };
  const fetched = [];
  const Month = memo(({ name }) => void useWhileVisible(() => fetched.push(name), name));
  const showing = (name) => (
    <SessionContext value={session}>
      <Month name={name} />
    </SessionContext>
  );

  const { rerender } = render(showing("May"));
  act(() => jest.advanceTimersByTime(100));
  rerender(showing("June"));
  act(() => jest.advanceTimersByTime(10_100));

  expect(fetched).toEqual(["May", "June", "June"]);
});

test("a steady object changes only with its values, and calls the latest functions", () => {
  const { result, rerender } = renderHook(useSteady, { initialProps: { step: 1, answer: () => "old" } });
  const first = result.current;

  rerender({ step: 1, answer: () => "new" });
  expect(result.current).toBe(first);
  expect(first.answer()).toBe("new");

  rerender({ step: 2, answer: () => "new" });
  expect(result.current).toEqual({ step: 2, answer: first.answer });
});

import { keptLock } from "../src/services/keptLock.web";

function aLock({ hidden }) {
  jest.useFakeTimers();
  globalThis.document = { hidden };
  const holds = { taken: 0, released: 0 };
  const exclusive = keptLock(async (work) => {
    holds.taken++;
    await work({ changedElsewhere: true });
    holds.released++;
  });
  return { holds, exclusive };
}

const sawChange = ({ changedElsewhere }) => changedElsewhere;

test("close works share one hold, past one that fails, and it is then given back", async () => {
  const { holds, exclusive } = aLock({ hidden: false });
  expect(await exclusive(sawChange)).toBe(true);
  await expect(exclusive(() => Promise.reject(new Error("Full")))).rejects.toThrow("Full");
  expect(await exclusive(sawChange)).toBe(false);
  await jest.advanceTimersByTimeAsync(50);
  expect(holds).toEqual({ taken: 1, released: 1 });
});

test("a steady run of works lets other tabs in", async () => {
  const { holds, exclusive } = aLock({ hidden: false });
  for (let count = 0; count < 40; count++) await exclusive(() => jest.advanceTimersByTime(10));
  expect(holds.released).toBeGreaterThanOrEqual(2);
});

test("a hidden tab gives the lock back without waiting for a timer", async () => {
  const { holds, exclusive } = aLock({ hidden: true });
  await exclusive(sawChange);
  await jest.advanceTimersByTimeAsync(0);
  expect(holds).toEqual({ taken: 1, released: 1 });
});

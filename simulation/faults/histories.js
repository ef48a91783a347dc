import pLimit from "p-limit";
import { playHistory } from "./history.js";

// Each history has its own firm and clock, so one can run while another waits for the database.
const AT_ONCE = 4;

export const seedsFrom = (first, count) => Array.from({ length: count }, (_, place) => first + place);

/** Plays a history for each seed, and gives `{ seed, breaches, saved, conflicts }` for each. */
export function playHistories(server, seeds, options) {
  const inTurn = pLimit(AT_ONCE);
  async function play(seed) {
    const { diary, breaches } = await playHistory(server, seed, options);
    const count = (detail) => diary.filter((line) => line[detail]).length;
    return { seed, breaches, saved: count("isSaved"), conflicts: count("conflict") };
  }
  return Promise.all(seeds.map((seed) => inTurn(play, seed)));
}

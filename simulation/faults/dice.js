import { hash } from "node:crypto";

/** Random choices that depend only on the seed. */
export function createDice(seed) {
  let throws = 0;
  const random = () => parseInt(hash("sha1", `${seed} ${throws++}`).slice(0, 8), 16) / 2 ** 32;
  const below = (limit) => Math.floor(random() * limit);
  const pick = (choices) => choices[below(choices.length)];
  return {
    random,
    below,
    pick,
    chance: (likelihood) => random() < likelihood,
    /** Picks from `[weight, choice]` pairs. */
    weighted: (pairs) => pick(pairs.flatMap(([weight, choice]) => Array(weight).fill(choice))),
  };
}

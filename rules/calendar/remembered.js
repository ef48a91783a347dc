const MOST_ANSWERS = 50_000;

/** A pure function of text that keeps its answers. An import asks about the same dates thousands of times. */
export function remembered(work) {
  const answers = new Map();
  return (...parts) => {
    const key = parts.join();
    if (answers.size > MOST_ANSWERS) answers.clear();
    if (!answers.has(key)) answers.set(key, work(...parts));
    return answers.get(key);
  };
}

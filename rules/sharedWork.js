/** A pure function whose last answer for a record or list serves every screen, until any argument changes. */
export function sharedWork(work) {
  const answers = new WeakMap();
  return (subject, ...others) => {
    const isKnown = answers.get(subject)?.others.every((other, place) => other === others[place]);
    if (!isKnown) answers.set(subject, { others, answer: work(subject, ...others) });
    return answers.get(subject).answer;
  };
}

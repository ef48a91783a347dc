// A hidden tab paints nothing.
const LONGEST_WAIT = 200;

/** Resolves once the browser has shown what is drawn so far. */
export const afterPaint = () =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT);
  });

/** A phone paints on a thread of its own, so nothing needs to wait for it. */
export const afterPaint = async () => {};

/**
 * Runs a module's default export on worker threads, so that CPU-heavy work holds up nobody's requests. Returns
 * `run(input)`. Threads start on demand and end when idle; work past `seconds` or `heapMegabytes` is ended and rejects.
 * Input and result are copied between threads, and a thrown error loses its class: return refusals as values.
 */
export function createWorkerPool(
  moduleUrl,
  { threads = 1, seconds = 50, idleSeconds = 5, heapMegabytes = 512, youngMegabytes = 4 } = {},
) {
  let pool;
  return async (input) => {
    const { Piscina } = await import("piscina");
    pool ??= new Piscina({
      filename: moduleUrl.href,
      minThreads: 0,
      maxThreads: threads,
      idleTimeout: idleSeconds * 1000,
      resourceLimits: { maxOldGenerationSizeMb: heapMegabytes, maxYoungGenerationSizeMb: youngMegabytes },
    });
    return pool.run(input, { signal: AbortSignal.timeout(seconds * 1000) });
  };
}

/** Buffers lie outside a thread's heap limit, so only the size of the whole process shows that they are running away. */
function watchGrowth(megabytes, stopper) {
  const most = process.memoryUsage.rss() + megabytes * 2 ** 20;
  return setInterval(() => process.memoryUsage.rss() > most && stopper.abort(), 50);
}

/**
 * Runs a module's default export on worker threads, so that CPU-heavy work holds up nobody's requests. Returns
 * `run(input)`. Threads start on demand and end when idle; work past `seconds`, `heapMegabytes` or `growthMegabytes` is
 * ended and rejects. Input and result are copied between threads, and a thrown error loses its class: return
 * refusals as values.
 */
export function createWorkerPool(
  moduleUrl,
  {
    threads = 1,
    seconds = 50,
    idleSeconds = 5,
    heapMegabytes = 512,
    growthMegabytes = 2048,
    youngMegabytes = 4,
  } = {},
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
    const stopper = new AbortController();
    const timers = [setTimeout(() => stopper.abort(), seconds * 1000), watchGrowth(growthMegabytes, stopper)];
    return pool.run(input, { signal: stopper.signal }).finally(() => timers.forEach(clearTimeout));
  };
}

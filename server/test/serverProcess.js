import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";

const CLI = path.join(import.meta.dirname, "../cli.js");

// See scripts/nodeTests.js. Other flags, such as `-e`, would make the child run its parent's program.
const nodeFlags = process.execArgv.filter((flag) => flag === "--liftoff-only");

/** Where a program is, on PATH or else in one of the given folders. */
export const findProgram = (name, folders = []) =>
  [...(process.env.PATH ?? "").split(path.delimiter), ...folders]
    .map((folder) => path.join(folder, name))
    .find(fs.existsSync);

const running = new Set();
process.on("exit", () => running.forEach((child) => child.kill("SIGKILL")));

/**
 * A Node program with no settings but the given ones. `ended` gives `{ code, output }`, and `serving()` the
 * address that it prints.
 */
export function launch(script, environment, { args = [], cwd = import.meta.dirname } = {}) {
  const child = spawn(process.execPath, [...nodeFlags, script, ...args], { cwd, env: environment });
  running.add(child);
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  const ended = once(child, "close").then(([code]) => {
    running.delete(child);
    return { code, output };
  });

  async function printed(pattern) {
    while (!pattern.test(output)) {
      if (!running.has(child)) throw new Error(`It ended without printing ${pattern}:\n${output}`);
      await Promise.race([once(child.stdout, "data"), ended]);
    }
    return pattern.exec(output);
  }

  return {
    pid: child.pid,
    ended,
    printed,
    stopReading: () => child.stdout.destroy(),
    serving: async () => `http://127.0.0.1:${(await printed(/running at \S+:(\d+)\n/))[1]}`,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

/** The `quittance` command as a child process, on a free port. */
export const launchQuittance = (environment, options) =>
  launch(CLI, { PORT: "0", RATE_LIMIT: "0", ...environment }, options);

export const runQuittance = (environment, ...args) => launchQuittance(environment, { args }).ended;

/** The real server as a child process, once it serves at `origin`. */
export async function startServerProcess(environment, options) {
  const server = launchQuittance(environment, options);
  return { ...server, origin: await server.serving() };
}

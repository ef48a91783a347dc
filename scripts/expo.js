import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const appDir = path.join(import.meta.dirname, "../app");

/** Where a file of one of the app's packages is. */
export const resolveInApp = createRequire(path.join(appDir, "package.json")).resolve;

export const expoCli = resolveInApp("expo/bin/cli");

export const WITHOUT_OUTSIDE_HOSTS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs Expo's command line in app/. Its output goes to `output`. */
export async function expo(args, environment, output = process.stderr) {
  const child = spawn(process.execPath, [expoCli, ...args], {
    cwd: appDir,
    env: { ...process.env, ...WITHOUT_OUTSIDE_HOSTS, ...environment },
    stdio: ["inherit", output, "inherit"],
  });
  const [code] = await once(child, "exit");
  // One that was killed, such as for want of memory, has no code.
  if (code !== 0) throw new Error(`expo ${args[0]} failed.`);
}

/** A release bundle, which never holds the in-memory api. */
export const exportRelease = (...args) =>
  expo(["export", ...args], { EXPO_UNSTABLE_HEADLESS: "1", QUITTANCE_API: "" });

import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const appDir = path.join(import.meta.dirname, "../app");

/** Runs Expo's command line in app/, without its calls to outside hosts. Its output goes to `output`. */
export async function expo(args, environment, output = process.stderr) {
  const cli = createRequire(path.join(appDir, "package.json")).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: appDir,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    stdio: ["inherit", output, "inherit"],
  });
  const [code] = await once(child, "exit");
  if (code) throw new Error(`expo ${args[0]} failed.`);
}

/** A release bundle, which never holds the in-memory api. */
export const exportRelease = (...args) =>
  expo(["export", ...args], { EXPO_UNSTABLE_HEADLESS: "1", QUITTANCE_API: "" });

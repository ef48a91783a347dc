// Runs every *.test.js under the given folders. Node 20's runner takes no patterns, and would run helpers as tests.
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const testsIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => path.join(folder, name));

// The embedded database is WebAssembly, and optimising it costs a short test more than it saves.
const flags = ["--liftoff-only", "--test", "--test-reporter=spec"];
const files = process.argv.slice(2).flatMap(testsIn);
process.exit(spawnSync(process.execPath, [...flags, ...files], { stdio: "inherit" }).status ?? 1);

// Proves that the iOS and Android JavaScript bundles build, which needs neither platform's SDK.
import fs from "node:fs";
import path from "node:path";
import { appDir, exportRelease } from "./expo.js";

const output = path.join(appDir, ".expo/phone-bundles");
await exportRelease("--platform", "ios", "--platform", "android", "--no-bytecode", "--output-dir", output);
fs.rmSync(output, { recursive: true });

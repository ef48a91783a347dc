import fs from "node:fs";
import { StartError } from "./settings.js";

/** Makes the data folder if need be, readable by its owner only. */
export function prepareDataDir(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true });
    fs.chmodSync(dataDir, 0o700);
  } catch (error) {
    throw new StartError(`DATA_DIR ${dataDir} cannot be used (${error.code}).`);
  }
}

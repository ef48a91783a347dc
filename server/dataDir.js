import fs from "node:fs";
import { StartError } from "./settings.js";

function prepare(setting, folder, finish) {
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    finish();
  } catch (error) {
    throw new StartError(`${setting} ${folder} cannot be used (${error.code}).`);
  }
}

/** Makes the data folder, readable by its owner only, and the documents' folder, which other servers may share. */
export function prepareFolders({ dataDir, filesDir }) {
  prepare("DATA_DIR", dataDir, () => fs.chmodSync(dataDir, 0o700));
  prepare("FILES_DIR", filesDir, () => fs.accessSync(filesDir, fs.constants.W_OK));
}

import fs from "node:fs";
import path from "node:path";

/** Waits until a file, or a folder's list of names, is on the disk. */
export function flushToDisk(place) {
  const isFolder = fs.statSync(place).isDirectory();
  if (isFolder && process.platform === "win32") return;
  const descriptor = fs.openSync(place, isFolder ? "r" : "r+");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function flushFolderToDisk(folder) {
  for (const name of [...fs.readdirSync(folder, { recursive: true }), "."])
    flushToDisk(path.join(folder, name));
}

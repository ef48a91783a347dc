import fs from "node:fs";
import path from "node:path";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable", "chrome"];
const USUAL_PLACES = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
  "/opt/google/chrome/chrome",
];

const onPath = (process.env.PATH ?? "")
  .split(path.delimiter)
  .flatMap((folder) => COMMANDS.map((name) => path.join(folder, name)));

export const NO_CHROMIUM =
  "No browser was found. Install the chromium package or Google Chrome, or set CHROMIUM_PATH.";

/** Playwright's launch options. Without a browser there is no `executablePath`. */
export const launchOptions = {
  executablePath: [process.env.CHROMIUM_PATH, ...onPath, ...USUAL_PLACES].find(
    (place) => place && fs.existsSync(place),
  ),
  args: ["--disable-gpu", "--disable-quic"],
};

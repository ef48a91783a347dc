import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { generateSW } from "workbox-build";
import { copyPdfViewer } from "./copyPdfViewer.js";
import { appDir, exportRelease } from "./expo.js";

const dist = path.join(appDir, "dist");
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Builds the web app into app/dist, with the service worker that keeps it available offline. */
export async function buildWeb() {
  await exportRelease("--platform", "web");
  copyPdfViewer(dist);
  await generateSW({
    globDirectory: dist,
    globPatterns: ["**/*.{html,js,mjs,css,ttf,png,ico,wasm,pfb,icc}"],
    // The fonts are exported under assets/node_modules, which the default would leave out.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: path.join(dist, "service-worker.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  for (const name of fs.readdirSync(dist, { recursive: true }).filter((file) => /\.(m?js|ttf)$/.test(file))) {
    const file = path.join(dist, name);
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes, BROTLI));
  }
}

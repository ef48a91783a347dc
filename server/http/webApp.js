import path from "node:path";
import express from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";

const root = path.join(import.meta.dirname, "../../app/dist");
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function securityHeaders(publicUrl) {
  const isHttps = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        imgSrc: ["'self'", "data:", "blob:"],
        // The PDF viewer decodes scans with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Over plain HTTP the app must still load, to say that it needs HTTPS.
        upgradeInsecureRequests: null,
      },
    },
  });
}

const setHeaders = (res, file) =>
  res.setHeader("Cache-Control", HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache");

/** Serves the built app. Any address without a file ending is one of its screens. */
export function webApp({ publicUrl }) {
  return express
    .Router()
    .use(securityHeaders(publicUrl))
    .use(
      expressStaticGzip(root, { enableBrotli: true, orderPreference: ["br"], serveStatic: { setHeaders } }),
    )
    .get(/^[^.]*$/, (_req, res) =>
      res.sendFile("index.html", { root, headers: { "Cache-Control": "no-cache" } }),
    )
    .use((error, _req, res, _next) => res.sendStatus(error.status ?? 500));
}

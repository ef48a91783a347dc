import { useEffect, useEffectEvent, useRef, useState } from "react";
import Skeleton from "../common/Skeleton";

// scripts/buildWeb.js puts PDF.js here, outside the app's bundle.
const PDFJS = `${window.location.origin}/pdfjs/`;
// Safari draws nothing on a larger canvas.
const MOST_CANVAS_PIXELS = 16_000_000;

const shapeOf = (page) => {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
};

// One for all files, since starting it takes longer than drawing a page.
let worker;

async function startLoading(content) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS}pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.min.mjs`;
  worker ??= new pdfjs.PDFWorker({ verbosity: pdfjs.VerbosityLevel.ERRORS });
  return pdfjs.getDocument({
    worker,
    data: await content.arrayBuffer(),
    cMapUrl: `${PDFJS}cmaps/`,
    iccUrl: `${PDFJS}iccs/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
    wasmUrl: `${PDFJS}wasm/`,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

async function drawPage(page, width, signal) {
  const pixels = Math.min(
    width * Math.max(2, window.devicePixelRatio),
    Math.sqrt(MOST_CANVAS_PIXELS * shapeOf(page)),
  );
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement("canvas"), {
    width: viewport.width,
    height: viewport.height,
  });
  Object.assign(canvas.style, { display: "block", width: "100%" });
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => drawing.cancel());
  const [{ items }] = await Promise.all([page.getTextContent(), drawing.promise]);
  // What a canvas holds is not shown, but screen readers read it.
  canvas.textContent = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join("");
  page.cleanup();
  return canvas;
}

/** A page is drawn only while it is near the screen, so a long file takes no more memory than a short one. */
function PdfPage({ pdf, number, width, usualShape, sheetStyle, onFailure }) {
  const frame = useRef();
  const [isNear, setNear] = useState(false);
  const [shape, setShape] = useState(usualShape);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const around = { root: frame.current.closest("[role=region]"), rootMargin: "100%" };
    const watcher = new IntersectionObserver((sightings) => setNear(sightings.at(-1).isIntersecting), around);
    watcher.observe(frame.current);
    return () => watcher.disconnect();
  }, []);

  useEffect(() => {
    if (!isNear) return frame.current.replaceChildren();
    const stopper = new AbortController();
    async function show() {
      const page = await pdf.getPage(number);
      stopper.signal.throwIfAborted();
      const canvas = await drawPage(page, width, stopper.signal);
      stopper.signal.throwIfAborted();
      setShape(shapeOf(page));
      frame.current.replaceChildren(canvas);
    }
    show().catch(() => stopper.signal.aborted || fail());
    return () => stopper.abort();
  }, [pdf, number, width, isNear]);

  return (
    <div
      ref={frame}
      role="group"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      style={{ ...sheetStyle, height: width / shape }}
    />
  );
}

export default function PdfPages({ file: { content }, ...page }) {
  const [loaded, setLoaded] = useState();
  const fail = useEffectEvent(page.onFailure);

  useEffect(() => {
    let isWanted = true;
    const loading = startLoading(content);
    async function load() {
      const pdf = await (await loading).promise;
      setLoaded({ pdf, usualShape: shapeOf(await pdf.getPage(1)) });
    }
    load().catch(() => isWanted && fail());
    return () => {
      isWanted = false;
      loading.then((task) => task.destroy()).catch(() => {});
    };
  }, [content]);

  if (!loaded) return <Skeleton cards={1} />;
  return Array.from({ length: loaded.pdf.numPages }, (_, place) => (
    <PdfPage key={place} number={place + 1} {...loaded} {...page} />
  ));
}

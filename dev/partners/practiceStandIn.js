import express from "express";
import { sampleContacts, sampleMatters } from "../sampleFirm/samplePartnerRecords.js";
import { hasPartnerLogin, startStandIn } from "./startStandIn.js";

/**
 * A tool that speaks docs/connections.md. Tests may change what it returns:
 * - `records`: its list, served `pageSize` at a time.
 * - `reports`: what it was told, as `{ id, ...report }`, and `requests`: each call's method and address.
 * - `mishaps`: how the next calls go. Each is "ok", "silence", or `{ status, headers, body }`.
 */
async function startTool(collection, records) {
  const tool = {
    reset: () => Object.assign(tool, { records, pageSize: 2, reports: [], requests: [], mishaps: [] }),
  };
  const router = express.Router();

  router.use(express.json(), (req, res, next) => {
    if (!hasPartnerLogin(req)) return res.sendStatus(401);
    tool.requests.push(`${req.method} ${req.url}`);
    const mishap = tool.mishaps.shift() ?? "ok";
    if (mishap === "ok") return next();
    return mishap === "silence"
      ? req.socket.destroy()
      : res
          .status(mishap.status)
          .set(mishap.headers ?? {})
          .send(mishap.body);
  });

  router.get(`/${collection}`, (req, res) => {
    const start = Number(req.query.cursor ?? 0);
    const end = start + Math.min(tool.pageSize, Number(req.query.limit ?? Infinity));
    res.json({ items: tool.records.slice(start, end), next: end < tool.records.length ? String(end) : null });
  });

  router.put(`/${collection}/:id/case`, ({ params: { id }, body }, res) => {
    if (!tool.records.some((record) => String(record?.id) === id)) return res.sendStatus(404);
    tool.reports.push({ id, ...body });
    return res.sendStatus(204);
  });

  return Object.assign(tool.reset(), await startStandIn(router));
}

export const startPracticeStandIn = () => startTool("matters", sampleMatters);

export const startCrmStandIn = () => startTool("contacts", sampleContacts);

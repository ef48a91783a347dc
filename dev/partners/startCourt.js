import express from "express";
import { sampleRulings } from "./sampleRulings.js";
import { hasPartnerLogin, startStandIn } from "./startStandIn.js";

/**
 * A stand-in filing gateway. `received` is every sending that it took, repeats included. `behave` makes it "accept"
 * or "reject" filings, those that wait too; "stall", which takes a filing and does not answer; or "fail", which
 * answers a sending with a server error and keeps nothing. `hangUp` cuts off the senders who wait.
 */
export async function startCourt() {
  const received = [];
  const rulings = new Map();
  const waiting = new Map();
  let behaviour = "accept";
  let ruled = 0;

  function ruleOnWaiting() {
    if (!sampleRulings[behaviour]) return;
    for (const [reference, res] of waiting) {
      rulings.set(reference, sampleRulings[behaviour](++ruled));
      res.json(rulings.get(reference));
    }
    waiting.clear();
  }

  const router = express
    .Router()
    .use((req, res, next) => (hasPartnerLogin(req) ? next() : res.sendStatus(401)))
    .get("/account", (_req, res) => res.json({}))
    .get("/filings/:reference", ({ params: { reference } }, res) =>
      rulings.has(reference) ? res.json(rulings.get(reference)) : res.status(404).json({ status: "unknown" }),
    )
    .put("/filings/:reference", express.json({ limit: "200mb" }), ({ params: { reference }, body }, res) => {
      if (behaviour === "fail") return res.sendStatus(503);
      received.push({ reference, ...body });
      if (rulings.has(reference)) return res.json(rulings.get(reference));
      rulings.set(reference, { status: "pending" });
      waiting.set(reference, res);
      return ruleOnWaiting();
    })
    .post("/filings/:reference/void", ({ params: { reference } }, res) => {
      if (!rulings.has(reference)) rulings.set(reference, { status: "void" });
      res.json(rulings.get(reference));
    });

  return {
    ...(await startStandIn(router)),
    received,
    hangUp: () => waiting.forEach((res) => res.destroy()),
    behave(next) {
      behaviour = next;
      ruleOnWaiting();
    },
  };
}

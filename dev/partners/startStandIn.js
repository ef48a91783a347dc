import { once } from "node:events";
import { promisify } from "node:util";
import express from "express";
import { partnerLogin } from "./partnerLogin.js";

export const hasPartnerLogin = (req) =>
  req.headers.authorization === `Basic ${btoa(`${partnerLogin.username}:${partnerLogin.password}`)}`;

/** Serves a stand-in partner's routes on a free port of this computer. */
export async function startStandIn(router) {
  const server = express().use(router).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      const closed = promisify(server.close.bind(server))();
      server.closeAllConnections();
      return closed;
    },
  };
}

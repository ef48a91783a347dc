import express from "express";
import { startStandIn } from "./startStandIn.js";

const BEHAVIOURS = ["accept", "reject", "stall", "fail"];
const NAMES = { court: "The court", credit: "The credit bureau" };

/** Serves a page of buttons that choose how the stand-ins answer. A script can POST to /court/reject and the like. */
export function steerPartners(partners) {
  const chosen = { court: "accept", credit: "accept" };
  const buttonsFor = (provider) =>
    BEHAVIOURS.map(
      (behaviour) => `<button formaction="/${provider}/${behaviour}">${behaviour}</button>`,
    ).join(" ");
  const page = () => `<!doctype html><html lang="en"><title>Stand-in partners</title>
    <body style="font: 18px system-ui; margin: 2em"><h1>Stand-in partners</h1><form method="post">
    ${Object.entries(NAMES)
      .map(([provider, name]) => `<p>${name} will <b>${chosen[provider]}</b>.<p>${buttonsFor(provider)}`)
      .join("")}
    </form>`;

  const router = express.Router().get("/", (_req, res) => res.send(page()));
  for (const provider of Object.keys(NAMES)) {
    for (const behaviour of BEHAVIOURS) {
      router.post(`/${provider}/${behaviour}`, (_req, res) => {
        partners[provider].behave((chosen[provider] = behaviour));
        res.redirect(303, "/");
      });
    }
  }
  return startStandIn(router);
}

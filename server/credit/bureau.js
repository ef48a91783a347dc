import { callPartner, PartnerSilent } from "../partners/callPartner.js";
import { createWorkerPool } from "../workers/workerPool.js";
import { mismoRequest } from "./mismoRequest.js";

const readOnWorker = createWorkerPool(new URL("./mismoReply.js", import.meta.url), {
  threads: 2,
  seconds: 30,
});

/** See mismoReply.js. */
export const readReply = (bytes) =>
  readOnWorker(bytes).catch(() => ({ fault: "is too large or tangled to read" }));

/** Buys a report or, with an `orderId`, asks about one. Gives the reply, or a `trouble` in words when there is none. */
export async function askBureau(account, { parties, orderId, interfaceName }) {
  try {
    const { status, data } = await callPartner(account, {
      method: "post",
      headers: {
        "Content-Type": "application/xml",
        Accept: "application/xml",
        "MCL-Interface": interfaceName,
      },
      data: mismoRequest(parties, orderId),
      responseType: "arraybuffer",
    });
    const reply = await readReply(data);
    if (!reply.fault) return reply;
    if (status === 401 || status === 403)
      return { status: "failed", message: "The bureau refused your firm's login." };
    return {
      trouble: status < 300 ? `The bureau's reply ${reply.fault}.` : "The bureau's system reported an error.",
    };
  } catch (error) {
    if (error instanceof PartnerSilent) return { trouble: "The bureau did not answer." };
    throw error;
  }
}

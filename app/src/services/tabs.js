import pLimit from "p-limit";

/**
 * How the copies of the app that share a storage keep out of each other's way. A phone runs only one.
 * - `exclusive(work)`: runs `work({ changedElsewhere })` holding the outbox's lock.
 * - `asOnlySender(work)`: runs it once no other copy is sending.
 * - `announce(news)` and `listen(listener)`: messages to the others, who also hear when the outbox changes.
 */
export function shareAmongTabs(_scope, storage) {
  const inTurn = pLimit(1);
  const tabs = {
    exclusive: (work) => inTurn(work, { changedElsewhere: false }),
    asOnlySender: (work) => work(),
    announce() {},
    listen: () => () => {},
  };
  return { storage, tabs };
}

export const forgetSharedCopy = async () => {};

import { keptLock } from "./keptLock.web";
import { journalledStorage } from "./outboxJournal";

export { forgetJournal as forgetSharedCopy } from "./outboxJournal";

export function shareAmongTabs(scope, plain) {
  const { storage, whileLocked } = journalledStorage(scope, plain);
  const channel = new BroadcastChannel(scope);
  const announce = (news) => channel.postMessage(news);

  const tabs = {
    announce,
    exclusive: keptLock((work) =>
      navigator.locks.request(`${scope}outbox`, () => whileLocked(work, () => announce({}))),
    ),
    asOnlySender: (work) => navigator.locks.request(`${scope}sender`, work),
    listen(listener) {
      channel.onmessage = ({ data }) => listener(data);
      return () => (channel.onmessage = null);
    },
  };
  return { storage, tabs };
}

import { EventEmitter, once } from "node:events";
import { promisify } from "node:util";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP server on this computer that keeps what it is sent. It emits "mail" for each message. */
export async function startMailCatcher(port = 0) {
  const events = new EventEmitter().setMaxListeners(0);
  const unread = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject, text } = await simpleParser(stream);
      const mail = { to: session.envelope.rcptTo[0].address, subject, text };
      unread.push(mail);
      events.emit("mail", mail);
      done();
    },
  });
  // A server that is killed mid-message resets its connection.
  smtp.on("error", () => {});
  const listener = smtp.listen(port, "127.0.0.1");
  await once(listener, "listening");

  /** The oldest unread message to an address, waiting for one if need be. */
  async function nextMailTo(address) {
    const signal = AbortSignal.timeout(30_000);
    const place = () => unread.findIndex((mail) => mail.to === address);
    while (place() < 0) await once(events, "mail", { signal });
    return unread.splice(place(), 1)[0];
  }

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    events,
    unread,
    nextMailTo,
    nextCodeFor: async (address) => /\b\d{6}\b/.exec((await nextMailTo(address)).text)[0],
    stop: promisify(smtp.close.bind(smtp)),
  };
}

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** Delivers `{ to, subject, text }` by SMTP or, on a localhost server with none, to the terminal. */
export const mailJob = {
  name: "mail",
  // One at a time, so that mail arrives in the order in which it was asked for.
  atOnce: 1,
  options: { retryLimit: 14, retryDelay: 2, retryBackoff: true, expireInSeconds: 90 },
  async run({ to, subject, text }, { settings }) {
    if (settings.smtpUrl) {
      const { default: nodemailer } = await import("nodemailer");
      const transport = nodemailer.createTransport({ url: settings.smtpUrl, ...TIMEOUTS });
      await transport.sendMail({ from: settings.mailFrom, to, subject, text });
    } else {
      process.stdout.write(`\nMail to ${to}\nSubject: ${subject}\n\n${text}\n\n`);
    }
  },
};

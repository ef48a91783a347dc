import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { limits } from "../../rules/limits.js";
import { tooMany } from "../../rules/problems.js";
import { countOf, formatCount } from "../../rules/text.js";

const HOUR = 3600;

const spend = (limiter, key, limitInWords) =>
  limiter.consume(key).catch((refusal) => {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const seconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
    throw tooMany(
      `The limit is ${limitInWords}. Try again in ${countOf(Math.ceil(seconds / 60), "minute")}.`,
      seconds,
    );
  });

export function createThrottles({ db, secrets, settings }) {
  const inDatabase = (keyPrefix, points, duration) =>
    new RateLimiterPostgres({
      storeClient: db.connection,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  const { wrongSecrets, code } = limits;
  const guesses = inDatabase("guesses", wrongSecrets.tries, wrongSecrets.minutes * 60);
  const codesToAddress = inDatabase("codes-to", code.perAddressHourly, HOUR);
  const codesFromClient = inDatabase("codes-from", code.perClientHourly, HOUR);
  const requests = new RateLimiterMemory({ points: settings.rateLimit, duration: 60 });
  const requestLimit = `${formatCount(settings.rateLimit)} requests a minute`;

  return {
    countRequest: (userId) => settings.rateLimit > 0 && spend(requests, userId, requestLimit),

    async countCode(email, clientAddress) {
      await spend(
        codesFromClient,
        secrets.fingerprint(`${clientAddress}`),
        `${code.perClientHourly} codes an hour from one network`,
      );
      await spend(
        codesToAddress,
        secrets.fingerprint(email),
        `${code.perAddressHourly} codes an hour for an e-mail address`,
      );
    },

    /** Runs `attempt` at a password or invite code. It counts first, so that guesses made at once all count. */
    async guess(account, clientAddress, attempt) {
      const key = secrets.fingerprint(`${account} ${clientAddress}`);
      await spend(guesses, key, `${wrongSecrets.tries} wrong tries in ${wrongSecrets.minutes} minutes`);
      const found = await attempt();
      if (found) await guesses.delete(key);
      return found;
    },
  };
}

// Preloaded into a server and each of its threads. It writes every attempt to reach out to the file in CONTACTS_FILE,
// an address in the settings by that setting's name, and lets no other attempt through.
const childProcess = require("node:child_process");
const dgram = require("node:dgram");
const dns = require("node:dns");
const fs = require("node:fs");
const net = require("node:net");
const { isMainThread } = require("node:worker_threads");

const addresses = Object.entries(process.env)
  .filter(([setting]) => setting.endsWith("_URL"))
  .map(([setting, url]) => ({
    setting,
    host: new URL(url).hostname,
    port: Number(new URL(url).port || 5432),
  }));

const record = (line) => fs.appendFileSync(process.env.CONTACTS_FILE, `${line}\n`);

function refuse(attempt) {
  record(attempt);
  throw new Error(`This test does not allow ${attempt}.`);
}

function watch(owner, name, check) {
  const original = owner[name];
  owner[name] = function watched(...args) {
    check(...args.flat());
    return original.apply(this, args);
  };
}

watch(net.Socket.prototype, "connect", (first, second) => {
  const { host = second, port = first } = first;
  const known = addresses.find((address) => address.host === host && address.port === Number(port));
  return known ? record(known.setting) : refuse(`connecting to ${host}:${port}`);
});
watch(dgram.Socket.prototype, "send", () => refuse("a datagram"));
watch(childProcess.ChildProcess.prototype, "spawn", ({ file }) => refuse(`running ${file}`));
for (const owner of [dns, dns.promises, dns.Resolver.prototype, dns.promises.Resolver.prototype]) {
  for (const name of Object.getOwnPropertyNames(owner).filter((key) => /^(lookup|resolve|reverse)/.test(key)))
    watch(
      owner,
      name,
      (host) => addresses.some((address) => address.host === host) || refuse(`looking up ${host}`),
    );
}
if (!isMainThread) record("a worker thread");

import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { promisify } from "node:util";
import { scratchFolder } from "./scratchStorage.js";
import { findProgram } from "./serverProcess.js";

const DEBIAN = "/usr/lib/postgresql";
const debianFolders = fs.existsSync(DEBIAN)
  ? fs.readdirSync(DEBIAN).map((name) => `${DEBIAN}/${name}/bin`)
  : [];
// Client packages can bring pg_ctl without the server.
const postgres = findProgram("postgres", debianFolders);

export const needsPostgresPrograms = { skip: !postgres && "PostgreSQL's server is not installed" };

/** PostgreSQL refuses to run as root. */
function ownerOf(folder) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "nobody"])));
  fs.chownSync(folder, uid, gid);
  return { uid, gid };
}

async function freePort() {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** A PostgreSQL server in a temporary folder, which a test may `stop(mode)` and `start()`. */
export async function startOwnPostgres() {
  const [folder, port] = [scratchFolder(), await freePort()];
  const options = { ...ownerOf(folder), cwd: folder, env: { PGDATA: "data", LC_ALL: "C" } };
  const control = (...args) => promisify(execFile)(path.join(postgres, "../pg_ctl"), args, options);
  const start = () => control("start", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k ""`);
  const stop = (mode) => control("stop", "-m", mode);

  await control("init", "-o", "--username=postgres --auth=trust --encoding=UTF8 --no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (fs.existsSync(path.join(folder, "data/postmaster.pid"))) await stop("immediate");
      fs.rmSync(folder, { recursive: true });
    },
  };
}

import { constants } from "node:os";
import { Problem } from "../rules/problems.js";

// Each sign is the system's code, PostgreSQL's SQLSTATE, or the start of a message: pg's own errors have no code,
// and an error from a worker thread has lost its own.
const OUTAGES = [
  {
    problem: new Problem(507, "disk_full", "The server's disk is full. Tell the person who runs the server."),
    // Node 20 has no name for a used-up quota.
    signs: ["ENOSPC", "EFBIG", "EDQUOT", `Unknown system error -${constants.errno.EDQUOT}`, "53100"],
  },
  {
    problem: new Problem(
      503,
      "disk_failed",
      "The server cannot use its disk. Tell the person who runs the server.",
    ),
    signs: ["EIO", "EROFS", "EACCES", "58030"],
  },
  {
    problem: new Problem(
      503,
      "database_unreachable",
      "The server cannot reach its database. Try again in a moment.",
    ),
    signs: [
      ...["ECONN", "EPIPE", "ETIMEDOUT", "EHOSTUNREACH", "ENETUNREACH", "ENOTFOUND", "EAI_AGAIN"],
      ...["0800", "53300", "57P0"],
      "connect ENOENT",
      "Connection terminated",
      "Client has encountered a connection error",
      "timeout exceeded when trying to connect",
    ],
  },
];

/** The problem to answer with if the disk or the database caused this error, and not the request or the code. */
export const outageBehind = ({ code, message }) =>
  OUTAGES.find(({ signs }) =>
    signs.some((sign) => String(code).startsWith(sign) || message?.startsWith(sign)),
  )?.problem;

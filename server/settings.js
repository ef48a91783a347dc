import fs from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";
import { z } from "zod/v3";
import { limits } from "../rules/limits.js";

/** Something the operator must put right. It stops the start with its message and no stack trace. */
export class StartError extends Error {}

const address = (...protocols) =>
  z.string().refine((text) => protocols.includes(URL.parse(text)?.protocol), {
    message: `must be an address that starts with ${protocols.map((protocol) => `${protocol}//`).join(" or ")}`,
  });

const wholeNumber = (most) =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= most, `must be a whole number up to ${most}`)
    .transform(Number);

const schema = z.object({
  PORT: wholeNumber(65535).default("4100"),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: address("http:", "https:")
    .refine((text) => URL.parse(text)?.pathname === "/", "must have no path")
    .optional(),
  DATA_DIR: z.string().default("quittance-data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address that starts with postgres://")
    .optional(),
  FILES_DIR: z.string().optional(),
  SECRET_KEY: z.string().min(32, "must be at least 32 random characters").optional(),
  SMTP_URL: address("smtp:", "smtps:").optional(),
  MAIL_FROM: z.string().includes("@", { message: "must be an e-mail address" }).optional(),
  CREDIT_URL: address("http:", "https:").optional(),
  CREDIT_INTERFACE: z
    .string()
    .regex(/^[ -~]+$/, "must be the name that the credit vendor issued")
    .optional(),
  COURT_URL: address("http:", "https:").optional(),
  PRACTICE_URL: address("http:", "https:").optional(),
  CRM_URL: address("http:", "https:").optional(),
  NEW_FIRMS: z
    .string()
    .regex(/^open$/, 'must be "open" or unset')
    .optional(),
  RATE_LIMIT: wholeNumber(1e9).default(String(limits.requestsPerMinute)),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
    .optional(),
  LOG_LEVEL: z
    .string()
    .regex(/^(debug|info|warn|error|silent)$/, "must be debug, info, warn, error or silent")
    .default("info"),
});

/** The environment, laid over the working folder's .env file. */
export const readEnvironment = () => ({
  // TextDecoder drops the byte order mark that some editors write, which would hide the file's first setting.
  ...(fs.existsSync(".env") && parseEnv(new TextDecoder().decode(fs.readFileSync(".env")))),
  ...process.env,
});

export function readSettings(environment) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error)
    throw new StartError(error.issues.map(({ path: [name], message }) => `${name} ${message}.`).join("\n"));

  const publicUrl = new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`);
  const isLocal = /^(localhost|127(\.\d+){3}|\[::1\])$/.test(publicUrl.hostname);
  if (!isLocal && !data.SMTP_URL)
    throw new StartError("SMTP_URL must be set when PUBLIC_URL is not a localhost address.");

  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: publicUrl.origin,
    isLocal,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    filesDir: path.resolve(data.FILES_DIR ?? path.join(data.DATA_DIR, "files")),
    secretKey: data.SECRET_KEY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Quittance <no-reply@${publicUrl.hostname}>`,
    creditInterface: data.CREDIT_INTERFACE,
    partners: {
      credit: data.CREDIT_URL,
      court: data.COURT_URL,
      practice: data.PRACTICE_URL,
      crm: data.CRM_URL,
    },
    firmsAreOpen: isLocal || data.NEW_FIRMS === "open",
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY ?? false,
    logLevel: data.LOG_LEVEL,
  };
}

import pino from "pino";

// A database or mail error's message can quote a client's data, so only its kind and place are logged.
const withoutMessage = (error) => ({
  name: error.name,
  code: error.code,
  at: error.stack
    ?.split("\n")
    .filter((line) => line.startsWith("    at "))
    .map((line) => line.trim()),
});

export const createLog = (level) =>
  pino({ level, base: null, serializers: { error: withoutMessage } }, process.stdout);

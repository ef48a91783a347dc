/** A refusal with a stable code and a sentence fit to show a person (RFC 9457). */
export class Problem extends Error {
  constructor(status, code, detail, extra = {}) {
    super(detail);
    Object.assign(this, { status, code, detail, ...extra });
  }
}

export const unreadable = (detail) => new Problem(400, "unreadable_request", detail);

export const forbidden = (detail) => new Problem(403, "role_needed", detail);

export const notFound = (noun) =>
  new Problem(404, "not_found", `This ${noun} was deleted, or is not one of your firm's.`);

export const changedElsewhere = (noun, current) =>
  new Problem(409, "changed_elsewhere", `This ${noun} was changed elsewhere since you opened it.`, {
    current,
  });

export const tooLarge = (detail) => new Problem(413, "too_large", detail);

export const tooMany = (detail, retryAfter) => new Problem(429, "too_many", detail, { retryAfter });

/** `errors` maps a field's name, dotted when nested, to what is wrong with it. */
export const invalid = (errors, code = "invalid") =>
  new Problem(422, code, Object.values(errors)[0], { errors });

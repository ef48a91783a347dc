// JSON merge patches (RFC 7396). A missing value and null mean the same throughout.

export const isMap = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

export const isEmpty = (map) => Object.keys(map).length === 0;

// Keys come from requests, so one such as "__proto__" must never reach what objects inherit.
const own = (map, key) => (Object.hasOwn(map ?? {}, key) ? map[key] : undefined);

export const valueAt = (values, path) => path.reduce(own, values) ?? null;

export function applyPatch(target, patch) {
  if (!isMap(patch)) return patch;
  const merged = new Map(isMap(target) ? Object.entries(target) : []);
  for (const [key, value] of Object.entries(patch)) {
    if (value === null) merged.delete(key);
    else if (value !== undefined) merged.set(key, applyPatch(merged.get(key), value));
  }
  return Object.fromEntries(merged);
}

const holdsNothing = (value) => value === null || (isMap(value) && Object.values(value).every(holdsNothing));

/** Every difference as `{ path, from, to }`. A map that was added or removed counts as one. */
export function listChanges(from = null, to = null, path = []) {
  if (from === to) return [];
  if (isMap(from) && isMap(to)) {
    const keys = new Set([...Object.keys(from), ...Object.keys(to)]);
    return [...keys].flatMap((key) => listChanges(own(from, key), own(to, key), [...path, key]));
  }
  const same = (holdsNothing(from) && holdsNothing(to)) || JSON.stringify(from) === JSON.stringify(to);
  return same ? [] : [{ path, from, to }];
}

export const sameValue = (a, b) => listChanges(a, b).length === 0;

export function patchOf(changes) {
  const put = (map, key, value) =>
    Object.defineProperty(map, key, { value, enumerable: true, writable: true, configurable: true })[key];
  const patch = {};
  for (const { path, to } of changes) {
    const parent = path.slice(0, -1).reduce((inner, key) => own(inner, key) ?? put(inner, key, {}), patch);
    put(parent, path.at(-1), to);
  }
  return patch;
}

export const patchBetween = (from, to) => patchOf(listChanges(from, to));

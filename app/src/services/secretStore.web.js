import { plainStorage } from "./plainStorage";

// A browser has no secure store: the token rests in its profile until sign-out.
export const secretStore = {
  get: plainStorage.get,
  set: plainStorage.set,
  remove: (name) => plainStorage.remove([name]),
};

// A browser has nowhere safer than the data itself to keep a key.
export { plainStorage as deviceStorage } from "./plainStorage";

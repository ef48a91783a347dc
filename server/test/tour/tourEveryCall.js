import { tourCase } from "./caseTour.js";
import { tourAccounts, tourFirm, tourLibrary, tourTransfers } from "./firmTour.js";

/**
 * Calls every route with success, and can do so again and again. `owner` is an admin who is an attorney, in a firm
 * with the blanks of Forms 101, 106G and 121. `path` is that of a case of the firm's that is ready to file, which the
 * tour deletes. Every client comes from `clientFor(token)`.
 */
export async function tourEveryCall({ server, clientFor, owner, path }) {
  const tour = { server, clientFor, path, client: clientFor(owner.token), userId: owner.user.id };
  for (const stage of [tourAccounts, tourFirm, tourLibrary, tourTransfers, tourCase]) await stage(tour);
}

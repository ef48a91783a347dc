import { partnerLogin } from "../../dev/partners/partnerLogin.js";
import { eventually } from "./answers.js";

export const connect = (admin, provider, login = partnerLogin) =>
  admin.put(`/integrations/${provider}`, { connected: true, ...login });

/** A case's credit report or filing, once it is no longer under way. */
export const outcomeAt = (client, path) =>
  eventually(async () => {
    const record = await client.get(path);
    return !["requested", "pending"].includes(record.status) && record;
  });

export const aDebtor = {
  firstName: "Dana",
  lastName: "Whitfield",
  ssn: "987-65-4321",
  address: { street: "12 Elm & Oak <Rear>", city: "Chicago", state: "IL", zip: "60612" },
};

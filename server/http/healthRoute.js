import sql from "sql-template-tag";
import { anyone } from "../accounts/access.js";

export const healthRoute = {
  method: "get",
  path: "/health",
  access: anyone,
  handle: ({ db }) => db.row(sql`select 'ok' as status`),
};

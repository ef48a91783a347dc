// Writes docs/openapi.json. server/openapi.test.js fails while that file is stale.
import fs from "node:fs";
import path from "node:path";
import prettier from "prettier";
import { describeApi } from "./openapi/describeApi.js";

const filepath = path.join(import.meta.dirname, "../docs/openapi.json");

fs.writeFileSync(
  filepath,
  await prettier.format(describeApi(), { ...(await prettier.resolveConfig(filepath)), filepath }),
);

import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { TEST_PASSWORD } from "../sampleFirm/seedMembers.js";

test("the built web app holds neither the in-memory api nor a test login", () => {
  const bundles = path.join(import.meta.dirname, "../../app/dist/_expo/static/js/web");
  const scripts = fs.readdirSync(bundles).filter((name) => name.endsWith(".js"));
  const code = scripts.map((name) => fs.readFileSync(path.join(bundles, name), "utf8")).join("\n");
  assert.ok(code.includes("Changed elsewhere"));
  for (const devOnly of [TEST_PASSWORD, "The in-memory api", "Whitfield"])
    assert.ok(!code.includes(devOnly), devOnly);
});

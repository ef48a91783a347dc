import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { findCases } from "../../rules/cases/caseSearch.js";
import { allPages, atOnce, idsOf, refused, wrongFields } from "../test/answers.js";
import { realCaseNumbers } from "../test/realCaseNumbers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

async function firmWith(changes) {
  const firm = await server.newFirm();
  const cases = [];
  for (const change of changes) cases.push(await firm.staff.post("/cases", aCase(change)));
  const list = async (query) => idsOf(await allPages(firm.staff, "/cases", query));
  return { ...firm, cases, ids: idsOf(cases), list };
}

test("check 3: recent cases are each user's own, last opened first, and opening is no save", async () => {
  const { staff, attorney, cases, ids, list } = await firmWith([{}, {}, {}]);
  const [a, b, c] = ids;
  assert.deepEqual(await list({ sort: "recent" }), [c, b, a]);
  assert.equal((await staff.send("POST", `/cases/${b}/open`)).status, 204);
  await attorney.post(`/cases/${a}/open`);
  assert.deepEqual(await list({ sort: "recent", limit: 1 }), [b, c, a]);
  assert.deepEqual(idsOf((await attorney.get("/cases?sort=recent")).items), [a]);
  assert.deepEqual(await attorney.get(`/cases/${b}`), { ...cases[1], lastOpenedAt: null });
});

test("pages hold 50 by default, and neither skip nor repeat a case while others come and go", async () => {
  const { staff } = await server.newFirm();
  const cases = await atOnce(53, () => staff.post("/cases", aCase()));
  const first = await staff.get("/cases");
  assert.equal(first.items.length, 50);
  await staff.delete(`/cases/${first.items.at(-1).id}`);
  await staff.post("/cases", aCase());
  const second = await staff.get(`/cases?cursor=${first.next}`);
  assert.equal(second.next, null);
  assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(findCases(cases, {})));
});

test("a list's query is checked", async () => {
  const { staff } = await server.newFirm();
  for (const query of [
    "limit=201",
    "limit=0",
    "chapter=9",
    "status=lost",
    "sort=name",
    `q=${"x".repeat(201)}`,
    "q=a&q=b",
  ])
    assert.deepEqual(await wrongFields(staff.send("GET", `/cases?${query}`)), [query.split("=")[0]]);
  await refused(staff.send("GET", "/cases?cursor=nonsense"), 400);
  assert.deepEqual(await staff.get("/cases?q=&chapter=&limit=200"), { items: [], next: null });
});

test("search covers both debtors, and follows a change of name", async () => {
  const { staff, ids, list } = await firmWith([
    { debtorName: "Sean O’Brien", joint: true, jointDebtorName: "Thúy Nguyễn" },
  ]);
  for (const q of ["obrien", "O'BRI", "nguyen th"]) assert.deepEqual(await list({ q }), ids, q);
  for (const q of ["brien", "%", "_", "sean x"]) assert.deepEqual(await list({ q }), [], q);
  await staff.put(`/cases/${ids[0]}`, { version: 1, debtorName: "Sean Wałęsa-Smith", joint: false });
  for (const q of ["walesa", "smith sean"]) assert.deepEqual(await list({ q }), ids, q);
  for (const q of ["obrien", "nguyen"]) assert.deepEqual(await list({ q }), [], q);
});

test("the longest names and numbers, in any script, are stored and found", async () => {
  const letters = (first, count) =>
    Array.from({ length: count }, (_, n) => String.fromCodePoint(first + n * 29)).join("");
  const { ids, list } = await firmWith(
    [0xac01, 0x20000].map((first) => ({
      debtorName: `${letters(first, 116)} 힣힣`,
      joint: true,
      jointDebtorName: `${letters(first + 3500, 108)} Kimberlyann`,
      caseNumber: Array.from({ length: 40 }, (_, n) =>
        String.fromCodePoint(n % 2 ? 0xfdfa : 0x3300 + n),
      ).join(""),
    })),
  );
  assert.deepEqual(await list({ q: "kimberlyann 힣" }), ids.sort());
});

test("F4: real case numbers are kept as typed, and found in every spelling", async () => {
  const { cases, list } = await firmWith(realCaseNumbers.map(({ written }) => ({ caseNumber: written })));
  for (const [index, { written, year, serial }] of realCaseNumbers.entries()) {
    assert.equal(cases[index].caseNumber, written);
    for (const q of [written, serial, `${year}-${serial}`, `9:${year}-bk-${Number(serial)}-XYZ`])
      assert.ok((await list({ q })).includes(cases[index].id), `${q} finds ${written}`);
  }
});

test("the server and a device find the same cases in the same order", async () => {
  const word = fc.constantFrom(
    ..."Ann Anna Anne-Marie Ángel O’Neil Oneida Łucja Lu 李 李明 L.L.C. 27 104 3M".split(" "),
  );
  const name = fc.array(word, { minLength: 2, maxLength: 4 }).map((words) => words.join(" "));
  const number = fc.constantFrom(
    "27-10432",
    "2:27-bk-10432-ANN",
    "27-432",
    "10-27104",
    "1-10-41176-lu",
    "pending",
  );
  const filters = { chapter: fc.constantFrom(7, 13), status: fc.constantFrom("draft", "intake") };
  const anyCase = fc
    .record({
      ...filters,
      debtorName: name,
      jointDebtorName: fc.option(name, { freq: 2 }),
      caseNumber: fc.option(number),
    })
    .map((fields) => ({ ...fields, joint: Boolean(fields.jointDebtorName) }));
  const { cases, list } = await firmWith(fc.sample(anyCase, { seed: 7, numRuns: 40 }));

  const term = fc
    .tuple(fc.oneof(word, number), fc.constantFrom(0, 0, 0, 3), fc.integer({ min: 1, max: 14 }))
    .map(([text, start, length]) => text.slice(start, start + length));
  const q = fc.array(term, { minLength: 1, maxLength: 2 }).map((terms) => terms.join(" "));
  const anyQuery = fc.record(
    { q, limit: fc.integer({ min: 2, max: 12 }), ...filters },
    { requiredKeys: ["q", "limit"] },
  );
  let found = 0;
  const agree = fc.asyncProperty(anyQuery, async (query) => {
    const expected = idsOf(findCases(cases, query));
    assert.deepEqual(await list(query), expected);
    found += expected.length;
  });
  await fc.assert(agree, { seed: 11, numRuns: 200 });
  assert.ok(found > 400);
});

test("each trustee that the firm has used is listed once for a district", async () => {
  const { staff } = await firmWith([
    { trustee: "Okafor" },
    { trustee: "Okafor" },
    { trustee: "Abel", district: "wyb" },
    {},
  ]);
  assert.deepEqual((await staff.get("/trustees")).items, [
    { district: "ilnb", name: "Okafor" },
    { district: "wyb", name: "Abel" },
  ]);
});

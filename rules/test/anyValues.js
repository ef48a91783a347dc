import fc from "fast-check";

// Few names and few values, so that two records often agree and often clash.
const leaf = fc.constantFrom(null, "a", "b", 0, false, ["a"]);
const some = (shape) => fc.record(shape, { requiredKeys: [], noNullPrototype: true });
const group = fc.option(some({ x: leaf, y: leaf }));
const values = some({ name: leaf, phone: leaf, address: group, rows: some({ one: group, two: group }) });

/** Checks a property of up to three records' values, with fields, a group and rows. */
export const forAnyValues = (check) =>
  fc.assert(fc.property(values, values, values, check), { seed: 7, numRuns: 3000 });

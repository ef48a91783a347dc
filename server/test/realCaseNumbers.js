import fs from "node:fs";

// Numbers as bankruptcy courts wrote them on public dockets, gathered from the examples in the Free Law Project's
// juriscraper (github.com/freelawproject/juriscraper, tests/examples/pacer).
export const realCaseNumbers = fs
  .readFileSync(new URL("caseNumbers.csv", import.meta.url), "utf8")
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => {
    const written = line.split(",")[1];
    const [, year, serial] = /(\d\d)-(?:bk-)?(\d{5})/.exec(written);
    return { written, year, serial };
  });

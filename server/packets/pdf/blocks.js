import { inks, LEFT, WIDTH } from "./typesetter.js";

// The kinds of block that a typeset page is made of. Each takes a typesetter.

const GUTTER = 12;
const SPACE_AFTER = 20;
const asCell = (cell, style) => (Array.isArray(cell) ? cell : [[style, cell]]);

/** Gives each of `{ title, width, align }` its place. Those without a width share what is left. */
function placed(columns) {
  const taken = columns.reduce((sum, { width = 0 }) => sum + width + GUTTER, -GUTTER);
  const share = (WIDTH - taken) / columns.filter(({ width }) => !width).length;
  let next = LEFT;
  return columns.map(({ width = share, ...column }) => {
    next += width + GUTTER;
    return { ...column, width, x: next - width - GUTTER };
  });
}

function measureRow(setter, columns, cells, { style = "body", padding = 5 } = {}) {
  const blocks = columns.map(({ width }, place) => setter.measure(asCell(cells[place], style), width));
  const height = Math.max(...blocks.map((block) => block.height)) + 2 * padding;
  function draw() {
    blocks.forEach((block, place) => setter.draw(block, { ...columns[place], top: setter.y - padding }));
    setter.y -= height;
    return { page: setter.page, top: setter.y + height - padding };
  }
  return { height, draw };
}

/** Its head repeats on each page, and neither its heading nor its `total` stands alone. Returns where each row is. */
export function table(
  setter,
  { heading, columns: described, rows, total, whenEmpty = "None listed.", padding },
) {
  const columns = placed(described);
  const titles = columns.map(({ title }) => title);
  const head = measureRow(setter, columns, titles, {
    style: "caption",
    padding: titles.some(Boolean) ? 3 : 1,
  });
  const body = rows.map((cells) => measureRow(setter, columns, cells, { padding }));
  const foot =
    total && body.length > 0 && measureRow(setter, columns, total, { style: "strong", padding: 6 });
  function drawHead() {
    head.draw();
    setter.band(0.9, inks.deep);
  }

  setter.makeRoom(50 + head.height + (body[0]?.height ?? 0));
  if (heading) setter.write([["heading", heading]], 2);
  drawHead();
  const places = body.map((row, place) => {
    if (setter.makeRoom(row.height + (foot && place === body.length - 1 ? foot.height : 0))) drawHead();
    const where = row.draw();
    setter.band(0.5, inks.line);
    return where;
  });
  if (!body.length) measureRow(setter, placed([{}]), [whenEmpty], { style: "label" }).draw();
  if (foot) {
    setter.band(0.9, inks.deep);
    foot.draw();
  }
  setter.y -= SPACE_AFTER;
  return places;
}

/** A few large numbers side by side, as `[label, value]`. */
function figures(setter, pairs) {
  const [height, inset] = [54, 12];
  setter.makeRoom(height);
  placed(pairs.map(() => ({}))).forEach(({ x, width }, place) => {
    const [label, value] = pairs[place];
    const cell = [
      ["caption", label],
      ["figure", value],
    ];
    setter.band(height, inks.tint, { x, width });
    setter.draw(setter.measure(cell, width - inset), { x: x + inset, top: setter.y - inset });
  });
  setter.y -= height + SPACE_AFTER + 4;
}

/** A section from a new page: `{ title, lead, highlights, tables }`. */
export function section(setter, { title, lead, highlights, tables }) {
  setter.newPage();
  setter.write([["title", title]], 2);
  setter.write([["label", lead]], 16);
  if (highlights) figures(setter, highlights);
  for (const each of tables) table(setter, each);
}

/** The lines above and below every typeset page, once the whole PDF has its pages. */
export function runningLines(setter, allPages, { above, aboveRight, below }) {
  const own = new Set(setter.pages);
  allPages.forEach((page, place) => {
    if (!own.has(page)) return;
    const line = (text, top, x, width, align) => {
      const block = setter.measure([["note", text]], width);
      setter.draw(block, { page, x, align, top: top + block.height });
    };
    const across = (left, right, top) => {
      line(left, top, LEFT, WIDTH - 170);
      line(right, top, LEFT + WIDTH - 160, 160, "right");
    };
    if (place > 0) across(above, aboveRight, 728);
    setter.band(0.5, inks.line, { page, top: 54 });
    across(below, `Page ${place + 1} of ${allPages.length}`, 38);
  });
}

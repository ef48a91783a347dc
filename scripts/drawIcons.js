// Draws the app's icons from app/src/assets/mark.svg. Run it after changing the mark.
import fs from "node:fs";
import sharp from "sharp";
import { colors } from "../app/src/constants/theme.js";

const asset = (name) => new URL(`../app/src/assets/${name}`, import.meta.url);
const mark = fs.readFileSync(asset("mark.svg"), "utf8");
const withoutGround = mark.replace(/<rect[^>]+>/, "");

const icons = {
  "favicon.png": [96, mark],
  // iOS rounds the corners itself.
  "icon.png": [1024, mark.replace(/rx="\d+"/, "")],
  // Android crops to the middle two thirds.
  "icon-foreground.png": [1024, withoutGround.replace("0 0 96 96", "-24 -24 144 144")],
  // Android draws only its outline, in the status bar.
  "icon-notification.png": [96, withoutGround.replace("0 0 96 96", "11 8 76 76")],
  "mark-on-white.png": [
    384,
    mark
      .replace(/fill="#\w+"/, `fill="${colors.surface}"`)
      .replace(/stroke="#\w+"/, `stroke="${colors.brand}"`),
  ],
};

for (const [name, [size, svg]] of Object.entries(icons)) {
  fs.writeFileSync(
    asset(name),
    await sharp(Buffer.from(svg), { density: 800 }).resize(size).png({ palette: true }).toBuffer(),
  );
}

import fs from "node:fs";
import { createRequire } from "node:module";
import * as fontkit from "fontkit";

const { resolve } = createRequire(import.meta.url);
const fontFile = (weight) =>
  fs.readFileSync(resolve(`@expo-google-fonts/arimo/${weight}/Arimo_${weight}.ttf`));
const [regular, bold] = ["400Regular", "700Bold"].map(fontFile);
const printable = new Set(fontkit.create(regular).characterSet);

/** `{ regular, bold }`: Arimo, which has the measures of the forms' own Arial and far more letters. */
export async function embedFonts(pdf) {
  pdf.registerFontkit(fontkit);
  // Without ligatures a name can be searched for in any reader.
  const embed = (bytes) => pdf.embedFont(bytes, { subset: true, features: { liga: false, kern: false } });
  return { regular: await embed(regular), bold: await embed(bold) };
}

/** The letters of a text that the fonts lack, each once. They would print as empty boxes. */
export const missingLetters = (text) =>
  [...new Set(text.normalize("NFC").replace(/\s/g, ""))].filter(
    (letter) => !printable.has(letter.codePointAt(0)),
  );

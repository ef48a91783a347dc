import { JPEG } from "../../../../rules/files/fileTypes";
import { colors } from "../../constants/theme";

export async function shrinkImage({ content }, { sizeFor, quality }) {
  const picture = await createImageBitmap(content);
  const { width, height } = sizeFor(picture);
  const canvas = new OffscreenCanvas(width, height);
  const pen = Object.assign(canvas.getContext("2d"), {
    fillStyle: colors.surface,
    imageSmoothingQuality: "high",
  });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.convertToBlob({ type: JPEG, quality });
}

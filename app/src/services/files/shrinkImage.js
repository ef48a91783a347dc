import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PNG } from "../../../../rules/files/fileTypes";
import { contentOfAsset } from "./fileContent";

/** A picture redrawn upright at the size that `sizeFor` gives. A PNG stays one, since JPEG turns clear parts black. */
export async function shrinkImage({ content, mediaType }, { sizeFor, quality }) {
  const context = ImageManipulator.manipulate(content.uri);
  const original = await context.renderAsync();
  const resized = await context.resize(sizeFor(original)).renderAsync();
  const saved = await resized.saveAsync({
    format: mediaType === PNG ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  for (const held of [resized, original, context]) held.release();
  return contentOfAsset(saved);
}

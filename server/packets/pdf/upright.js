import { concatTransformationMatrix, popGraphicsState, pushGraphicsState } from "@cantoo/pdf-lib";

/** Lets `draw(box)` write upright on a page that readers show turned. */
export function upright(page, { x, y, width, height, cells }, draw) {
  const quarter = (page.getRotation().angle / 90) & 3;
  const [cos, sin] = [[1, 0, -1, 0][quarter], [0, 1, 0, -1][quarter]];
  const [across, up] = quarter % 2 ? [height, width] : [width, height];
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(cos, sin, -sin, cos, x + width / 2, y + height / 2),
  );
  draw({ x: -across / 2, y: -up / 2, width: across, height: up, cells });
  page.pushOperators(popGraphicsState());
}

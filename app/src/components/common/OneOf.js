import { Fragment } from "react";

/**
 * Draws `children(shown)`, afresh whenever that name changes. A browser also draws those `ahead`, out of sight, and
 * is quicker when told that each `fills` the room there is.
 */
export default function OneOf({ shown, children: draw }) {
  return <Fragment key={shown}>{draw(shown)}</Fragment>;
}

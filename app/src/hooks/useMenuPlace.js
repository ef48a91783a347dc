import { useState } from "react";
import { Dimensions } from "react-native";
import { sizes } from "../constants/theme";

// react-native-select-dropdown goes by the window's first height, and opens upwards only in its lowest quarter.
const FIRST_HEIGHT = Dimensions.get("window").height;
const UPWARDS_FROM = 0.75 * FIRST_HEIGHT;
const LEAST_ROOM = 3 * sizes.touch;

function placeFor({ foot, height }, rows) {
  const windowHeight = Dimensions.get("window").height;
  if (foot > UPWARDS_FROM) return { marginBottom: windowHeight - FIRST_HEIGHT };
  const room = windowHeight - foot - sizes.gap;
  if (room >= rows * sizes.touch) return undefined;
  return room >= LEAST_ROOM
    ? { bottom: sizes.gap }
    : { marginTop: -height - 4, transform: [{ translateY: "-100%" }] };
}

/** A style that keeps a menu of so many `rows` on the screen and beside its `frame`, also after a tablet turns. */
export function useMenuPlace(frame, rows) {
  const [place, setPlace] = useState();
  const findPlace = () =>
    frame.current.measure((_x, _y, _width, height, _left, top) =>
      setPlace(placeFor({ foot: top + height, height }, rows)),
    );
  return [place, findPlace];
}

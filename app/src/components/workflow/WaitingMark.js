import { tones } from "../../constants/theme";
import { useWaiting } from "../../hooks/useWaiting";
import Icon from "../common/Icon";
import { Box } from "../common/primitives";

/** The Waiting pill's clock alone, for a field too narrow for the word. */
export default function WaitingMark({ kind, id, path }) {
  return (
    useWaiting(kind, id, path) && (
      <Box accessible role="img" aria-label="Waiting">
        <Icon name="time-outline" size={16} color={tones.amber.text} />
      </Box>
    )
  );
}

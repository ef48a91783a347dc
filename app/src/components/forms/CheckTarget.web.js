import { Box } from "../common/primitives";

// In a browser the tick box is a real input, which a label names and toggles.
export default function CheckTarget({ style, children }) {
  return (
    <label style={{ cursor: "pointer" }}>
      <Box style={style}>{children}</Box>
    </label>
  );
}

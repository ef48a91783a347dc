import { useState } from "react";
import { colors } from "../../constants/theme";
import IconButton from "../common/IconButton";
import TextField from "./TextField";

export default function PasswordField(props) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isShown ? "Hide what I type" : "Show what I type"}
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          color={colors.ink}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

import { startTransition, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { TextInput } from "react-native-web";

// React walks the whole depth of a screen for each of a character's events, though only `input` is of use here.
// A field that a password manager may be watching keeps them all.
function keepFromReact(event) {
  const isCharacter = (event.key ?? event.data)?.length === 1;
  if (isCharacter && event.target.matches(".line > [autocomplete=off]")) event.stopPropagation();
}
for (const type of ["keydown", "keypress", "textInput", "keyup"])
  document.body.addEventListener(type, keepFromReact, { capture: true });

/**
 * A line that the browser edits and paints by itself. Its owner hears of each key at once and redraws afterwards.
 * As on a phone, `value` goes into the box only when that drawing has caught up with the last key.
 */
export default function LineInput({ ref, value, onChangeText, onBlur, ...rest }) {
  const input = useRef();
  const keysTyped = useRef(0);
  const [keysDrawn, setKeysDrawn] = useState(0);
  const [firstValue] = useState(value);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (keysDrawn === keysTyped.current && input.current.value !== value) input.current.value = value;
  });

  function tell(text) {
    setKeysDrawn(++keysTyped.current);
    onChangeText(text);
  }

  function leave(event) {
    // Whatever is pressed next must have been drawn from all of the typing.
    if (keysDrawn !== keysTyped.current) tell(input.current.value);
    onBlur(event);
  }

  return (
    <div className="line">
      <TextInput
        ref={input}
        defaultValue={firstValue}
        onChangeText={(text) => startTransition(() => tell(text))}
        onBlur={leave}
        {...rest}
      />
    </div>
  );
}

import { startTransition, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { TextInput } from "react-native-web";

/**
 * A line that the browser edits and paints by itself. Its owner hears of each key at once and redraws afterwards.
 * As on a phone, `value` goes into the box only when that drawing has caught up with the last key.
 */
export default function LineInput({ ref, value, onChangeText, ...rest }) {
  const input = useRef();
  const keysTyped = useRef(0);
  const [keysDrawn, setKeysDrawn] = useState(0);
  const [firstValue] = useState(value);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (keysDrawn === keysTyped.current && input.current.value !== value) input.current.value = value;
  });

  const onKey = (text) =>
    startTransition(() => {
      setKeysDrawn(++keysTyped.current);
      onChangeText(text);
    });

  return (
    <div className="line">
      <TextInput ref={input} defaultValue={firstValue} onChangeText={onKey} {...rest} />
    </div>
  );
}

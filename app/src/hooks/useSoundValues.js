import { useEffect, useState } from "react";
import { afterPaint } from "../services/afterPaint";
import { fromTyped, soundValues } from "../utils/typedValues";

/** A form's values without those that are wrong so far, for a total that follows the typing. No key waits for it. */
export function useSoundValues({ fields, context, getValues, subscribe }) {
  const [typed, setTyped] = useState(getValues);
  useEffect(() => {
    const callback = () => afterPaint().then(() => setTyped(getValues()));
    return subscribe({ formState: { values: true }, callback });
  }, [getValues, subscribe]);
  return soundValues(fields, fromTyped(fields, typed, context), context);
}

import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { afterPaint } from "../services/afterPaint";

/** One of the screen's parameters, as state. A new value is shown first, and goes into the address after the paint. */
export function useShownParam(name) {
  const navigation = useNavigation();
  const inAddress = useRoute().params?.[name];
  const [coming, setComing] = useState();

  const show = useLatestCallback(async (value) => {
    setComing(value);
    await afterPaint();
    navigation.setParams({ [name]: value });
    setComing((latest) => (latest === value ? undefined : latest));
  });
  return [coming ?? inAddress, show];
}

import { useEffect, useState } from "react";
import Page from "../components/common/Page";
import Skeleton from "../components/common/Skeleton";
import { createStore, useStore } from "../utils/store";

const whileLoading = (
  <Page>
    <Skeleton />
  </Page>
);

/** A screen whose code is loaded when it is first drawn. Under Suspense it would wait for all that is drawn ahead. */
export function onDemand(load) {
  const code = createStore();
  return function OnDemand(props) {
    const Screen = useStore(code)?.default;
    const [failure, setFailure] = useState();
    useEffect(() => {
      if (!code.get()) load().then(code.set, setFailure);
    }, []);
    if (failure) throw failure;
    return Screen ? <Screen {...props} /> : whileLoading;
  };
}

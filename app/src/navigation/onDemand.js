import { lazy, Suspense, useDeferredValue } from "react";
import Page from "../components/common/Page";
import Skeleton from "../components/common/Skeleton";

const whileLoading = (
  <Page>
    <Skeleton />
  </Page>
);

/** A screen whose code is loaded when it is first drawn. */
export function onDemand(load) {
  let isLoaded = false;
  const Screen = lazy(() => load().finally(() => (isLoaded = true)));
  // The first skeleton is not the fallback, which React would keep up for 300 ms however soon the code came.
  return function OnDemand(props) {
    return (
      <Suspense fallback={whileLoading}>
        {useDeferredValue(true, isLoaded) ? <Screen {...props} /> : whileLoading}
      </Suspense>
    );
  };
}

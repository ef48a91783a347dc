import { useEffect, useEffectEvent, useState } from "react";
import { useWorkspace } from "./useSession";
import { useIsOnline } from "./useSynced";

/** Opens a source (see `files.open` in services/files/userFiles.js): `{ file, error, progress, retry }`. */
export function useOpenedFile(source) {
  const { files } = useWorkspace();
  const isOnline = useIsOnline();
  const [tries, setTries] = useState(0);
  const [latest, setLatest] = useState();
  const attempt = `${source.waitingAs ?? source.keepAs ?? source.path} ${tries}`;
  const { file, error, progress = 0 } = latest?.attempt === attempt ? latest : {};
  const retry = () => setTries(tries + 1);

  const open = useEffectEvent((signal) => {
    const show = (state) => signal.aborted || setLatest({ attempt, ...state });
    files.open(source, { signal, onProgress: (part) => show({ progress: part }) }).then(
      (opened) => show({ file: opened }),
      (failure) => show({ error: failure }),
    );
  });
  useEffect(() => {
    const stopper = new AbortController();
    open(stopper.signal);
    return () => stopper.abort();
  }, [attempt]);

  const retryIfFailed = useEffectEvent(() => error && retry());
  useEffect(() => void (isOnline && retryIfFailed()), [isOnline]);

  return { file: file && { ...file, name: source.name }, error, progress, retry };
}

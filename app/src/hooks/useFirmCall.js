import { useWorkspace } from "./useSession";

/** Sends a call that changes what a read shows, and resolves with its answer once that read is fresh. */
export function useFirmCall(...reads) {
  const workspace = useWorkspace();
  return async (method, path, body) => {
    const answer = await workspace.call({ method, path, body });
    await Promise.all(reads.map((read) => workspace.refresh(read, { afresh: true })));
    return answer;
  };
}

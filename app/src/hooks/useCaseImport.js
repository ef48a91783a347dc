import { useRef, useState } from "react";
import { sendCsv } from "../services/files/csvFiles";
import { casePageRead } from "../sync/reads/caseReads";
import { useWorkspace } from "./useSession";

const PATH = "/imports/cases";
const ASK_PROGRESS_EVERY = 500;

const callFor = ({ file, mapping, ...defaults }, more) => ({
  path: PATH,
  file,
  fields: { ...defaults, mapping: JSON.stringify(mapping), ...more },
});

/**
 * An import from start to end. `choices` are `{ file, mapping, defaultChapter, defaultDistrict }`; each change of
 * them fetches a new `preview`. `run()` then has a `progress`, and ends in a `result` or an `error`.
 */
export function useCaseImport() {
  const workspace = useWorkspace();
  const [state, setState] = useState({});
  const latestChoices = useRef();
  const show = (changes) => setState((shown) => ({ ...shown, ...changes }));

  async function check(choices) {
    latestChoices.current = choices;
    show({ choices, isChecking: true, error: undefined });
    const outcome = await sendCsv(workspace, callFor(choices, { dryRun: true })).then(
      (preview) => ({ preview: { ...preview, choices } }),
      (error) => ({ error }),
    );
    if (latestChoices.current === choices) show({ ...outcome, isChecking: false });
  }

  function startOver(file) {
    latestChoices.current = undefined;
    setState({});
    if (file) check({ file });
  }

  async function run() {
    const call = { ...callFor(state.choices), key: workspace.newId() };
    let [wasRunning, isOver] = [false, false];
    async function askProgress() {
      const { running } = await workspace.call({ path: "/imports/progress" }).catch(() => ({}));
      wasRunning = Boolean(running);
      if (running && !isOver) show({ progress: running });
    }
    // An import may outlast the wait for its answer. Sent again under its key, it only fetches that answer.
    const send = () =>
      sendCsv(workspace, call).catch((error) => {
        if (error.status || !wasRunning) throw error;
        wasRunning = false;
        return send();
      });

    show({ progress: { done: 0, total: state.preview.created + state.preview.skipped }, error: undefined });
    const timer = setInterval(askProgress, ASK_PROGRESS_EVERY);
    const outcome = await send().then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    isOver = true;
    clearInterval(timer);
    show({ ...outcome, progress: undefined });
    workspace.refresh(casePageRead({}), { afresh: true });
  }

  return { ...state, startOver, run, choose: (changes) => check({ ...state.choices, ...changes }) };
}

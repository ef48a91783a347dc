import { createApi, Unreachable } from "../src/services/api/createApi";
import { fetchFile, sendFile } from "../src/services/files/transfers";

const file = { name: "statement.pdf", mediaType: "application/pdf", content: { uri: "file:///statement" } };
const headers = { "quittance-api": "1" };

/** Starts an upload on a link that moves only when the test says so. */
async function startUpload() {
  const link = {};
  const transport = (config) =>
    new Promise((resolve, reject) => {
      if (config.timeout) setTimeout(reject, config.timeout, new Error("timeout"));
      config.signal.addEventListener("abort", () => reject(new Error("aborted")));
      link.move = (progress) => config.onUploadProgress({ progress });
      link.answer = () => resolve({ status: 201, headers, data: {} });
    });
  link.outcome = sendFile(createApi({ server: "", transport }).send, { path: "/files", file }).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return link;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("U2: an upload may take three minutes as long as it moves", async () => {
  const link = await startUpload();
  for (let step = 1; step <= 18; step++) {
    await jest.advanceTimersByTimeAsync(10_000);
    link.move(step / 18);
  }
  link.answer();
  expect(await link.outcome).toMatchObject({ status: 201 });
});

test("U2: fifteen seconds without progress end an upload", async () => {
  const link = await startUpload();
  link.move(0.5);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await link.outcome).toBeInstanceOf(Unreachable);
});

test("a refused download gives the server's reason", async () => {
  const data = new TextEncoder().encode(JSON.stringify({ detail: "This document has no file." }));
  const transport = async () => ({
    status: 404,
    data,
    headers: { ...headers, "content-type": "application/problem+json" },
  });
  const { send } = createApi({ server: "", transport });
  await expect(fetchFile(send, { path: "/file" })).rejects.toThrow("This document has no file.");
});

// The server, reachable on the local network, and Expo's development server pointed at it.
import os from "node:os";
import { readEnvironment, readSettings } from "../server/settings.js";
import { startServer } from "../server/startServer.js";
import { expo } from "./expo.js";

const network = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);
if (!network) {
  console.error("Connect this computer to the same network as your phone, then try again.");
  process.exit(1);
}

const server = await startServer(readSettings({ ...readEnvironment(), HOST: "0.0.0.0" }));
const address = `http://${network.address}:${server.port}`;
console.log(`The app on your phone will use ${address}`);
await expo(["start", "--clear"], { EXPO_PUBLIC_SERVER_URL: address }, "inherit").finally(server.stop);

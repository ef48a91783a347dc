import { stopSignal } from "../server/stopSignal.js";
import { partnerLogin } from "./partners/partnerLogin.js";
import { steerPartners } from "./partners/steerPartners.js";
import { TEST_PASSWORD, testLogins } from "./sampleFirm/seedMembers.js";
import { startDemo } from "./startDemo.js";

console.log("Setting up the sample firm…");
const demo = await startDemo(process.env.PORT);
const steering = await steerPartners(demo.partners);
const signalled = stopSignal();
demo.mail.events.on("mail", ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`));

console.log(`\nThe Quittance demo is running at ${demo.origin}\n`);
for (const [role, { email }] of Object.entries(testLogins))
  console.log(`  ${role.padEnd(10)}${email.padEnd(24)}${TEST_PASSWORD}`);
console.log(`\nA client's questionnaire, half done: ${demo.sample.portalUrl}`);
console.log("\nIts people and cases are made up, its mail appears here, and its data goes when you stop it.");
console.log(`\nMake the stand-in court or bureau accept, reject, stall or fail: ${steering.url}`);
console.log(`The stand-in partners' login is ${partnerLogin.username} / ${partnerLogin.password}`);

await signalled;
await Promise.all([demo.stop(), steering.stop()]);
process.exit();

import { TEST_PASSWORD, testLogins } from "./sampleFirm/seedMembers.js";
import { startDemo } from "./startDemo.js";

console.log("Setting up the sample firm…");
const demo = await startDemo(process.env.PORT);
for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => demo.stop().then(() => process.exit()));
demo.mail.events.on("mail", ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`));

console.log(`\nThe Quittance demo is running at ${demo.origin}\n`);
for (const [role, { email }] of Object.entries(testLogins))
  console.log(`  ${role.padEnd(10)}${email.padEnd(24)}${TEST_PASSWORD}`);
console.log(`\nA client's questionnaire, half done: ${demo.sample.portalUrl}`);
console.log("\nIts people and cases are made up, its mail appears here, and its data goes when you stop it.");

// Takes the place of app/src/services/api/transport.js when QUITTANCE_API=memory (see app/metro.config.cjs).
import { createMemoryApi } from "./createMemoryApi.js";

const api = createMemoryApi({ onCode: (email, code) => console.log(`Code for ${email}: ${code}`) });
const seeded = api.seedSampleFirm();

export const transport = (config) => seeded.then(() => api.transport(config));

/** How axios reaches the server. With QUITTANCE_API=memory, Metro puts the in-memory api in this file's place. */
export const transport = "xhr";

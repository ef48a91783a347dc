/**
 * For each form that is filled in full, `({ workflow, firm, attorney, ssns }) => result` with
 * - `answers`, which its map points into. A number is an amount in cents, and null leaves a box blank.
 * - `sheets`, where pages repeat: `{ page, answers }` for each one to print.
 * - `attached`: `{ line, text }` for the entries that the form has no room for.
 * - `gaps`: what is left to complete, each as "line 8: how the fee is paid".
 */
export const formAnswers = {};

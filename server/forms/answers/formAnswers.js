import { expenseAnswers, incomeAnswers } from "./budget.js";
import { securedClaimAnswers, unsecuredClaimAnswers } from "./claims.js";
import { petitionAnswers, ssnStatementAnswers } from "./petition.js";
import { propertyAnswers } from "./property.js";
import { declarationAnswers, summaryAnswers } from "./summary.js";

/**
 * For each form that is filled in full, `({ workflow, firm, attorney, ssns }) => result` with
 * - `answers`, which its map points into. A number is an amount in cents, and null leaves a box blank.
 * - `sheets`, where pages repeat: `{ page, answers }` for each one to print.
 * - `attached`: `{ line, text }` for the entries that the form has no room for.
 * - `gaps`: what is left to complete, each as "line 8: filing fee". Empty ones are skipped.
 */
export const formAnswers = {
  b101: petitionAnswers,
  b106sum: summaryAnswers,
  b106ab: propertyAnswers,
  b106d: securedClaimAnswers,
  b106ef: unsecuredClaimAnswers,
  b106i: incomeAnswers,
  b106j: expenseAnswers,
  b106dec: declarationAnswers,
  b121: ssnStatementAnswers,
};

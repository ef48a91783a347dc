import { BYTE_ORDER_MARK } from "../csv/cells.js";

/** What an admin downloads to see how a process is written. */
export const sampleProcessFile = `${BYTE_ORDER_MARK}Kind,Title,Due,For,Document type
Task,Run the conflict check,1 day after start,,
Task,Send the questionnaire,3 days after start,,
Task,Confirm credit counseling,3 weeks after start,Individual,
Task,Hold the signing meeting,2 days before petition,,
Task,Send the client the case number,1 day after petition,,
Task,Send the trustee's documents,14 days before 341 meeting,,
Task,Send the closing letter,,,
Document,Signed intake sheet,,,Other
Document,Retirement account statements,,,Bank
`;

import { CSV } from "../rules/csv/cells.js";
import { fileForm } from "./fileForm.js";

export const csvForm = (client, text, fields, name = "cases.csv") =>
  fileForm(client, { name, bytes: new TextEncoder().encode(text), mediaType: CSV }, fields);

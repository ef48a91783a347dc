import { useEffect } from "react";
import { clearPassingFiles } from "../services/files/fileContent";

/** For a screen that opens files with a full SSN. A phone must write those to show or share them, so they go with it. */
export const useLeavesNoFiles = () => useEffect(() => clearPassingFiles, []);

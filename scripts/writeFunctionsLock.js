// Runs before a deploy, which uploads functions/ without the root lock file.
import { writeFileSync } from "node:fs";
import { createFunctionsLock } from "./release/functionsLock.js";

writeFileSync("functions/package-lock.json", createFunctionsLock());

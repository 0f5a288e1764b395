// Checks what a store build and a deploy would ship. It needs no native SDK.
import { checkBundles } from "./release/checkBundles.js";
import { checkFunctions } from "./release/checkFunctions.js";
import { checkPermissions } from "./release/checkPermissions.js";

checkPermissions();
checkFunctions();
checkBundles();

import "../../dev/backend/environment.js";
import { ensureBackend } from "../../dev/backend/startBackend.js";

export default async function setUpBackend() {
  globalThis.stopBackend = await ensureBackend();
}

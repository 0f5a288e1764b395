import { findMissingIndexes } from "./indexUsage.js";

/** The emulator enforces no index, so the run fails here if any of its queries lacks one. */
export default async function tearDownBackend() {
  const missingIndexes = await findMissingIndexes().finally(globalThis.stopBackend);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join(",\n")}`);
  }
}

import { RuleError } from "../functions/domain/RuleError.js";

/** An error that the operator can fix. It is printed as one line, without a stack. */
export class UsageError extends Error {}

export function getProjectId() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new UsageError("Set GCLOUD_PROJECT to the id of the Firebase project.");
  return projectId;
}

export async function runCommand(command) {
  // With an emulator there are no credentials to find, and looking for them takes seconds.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = "none";
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof UsageError || error instanceof RuleError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

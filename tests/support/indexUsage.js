import { readFileSync } from "node:fs";
import { getOrigin, PROJECT_ID } from "../../dev/localProject.js";

/** Returns the composite indexes that queries have needed and firestore.indexes.json lacks. */
export async function findMissingIndexes() {
  const { indexes } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));
  const declaredIndexes = indexes.map((index) => JSON.stringify(index));

  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `${getOrigin("firestore")}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const neededIndexes = reports.map(({ index: { name, queryScope, fields } }) =>
    JSON.stringify({
      collectionGroup: name.match(/collectionGroups\/(\w+)/)[1],
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
    }),
  );
  return neededIndexes.filter((index) => !declaredIndexes.includes(index));
}

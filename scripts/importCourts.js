import path from "node:path";
import { getProjectId, runCommand, UsageError } from "./commandLine.js";
import { buildImportedCourt } from "./courtImport/courtFacts.js";
import { nameCourts } from "./courtImport/courtNames.js";
import { fetchKnownCourts, writeCourts } from "./courtImport/courtStorage.js";
import { planImport } from "./courtImport/importPlan.js";
import { formatReport } from "./courtImport/importReport.js";
import { readRecords } from "./courtImport/readRecords.js";
import { getSkipReason } from "./courtImport/skipReasons.js";

await runCommand(async (filePaths) => {
  if (filePaths.length !== 1) throw new UsageError("Usage: npm run import:courts -- FILE");
  // npm runs a script in the package's directory, and names the operator's own in INIT_CWD.
  const records = await readRecords(path.resolve(process.env.INIT_CWD ?? "", filePaths[0]));
  console.log(`Importing ${records.length} records into ${getProjectId()}`);

  const usableRecords = records.filter((record) => !getSkipReason(record));
  const knownCourts = await fetchKnownCourts(usableRecords);
  const { newGroups, knownRecords } = planImport(usableRecords, knownCourts);
  const courts = await nameCourts(newGroups.map(buildImportedCourt), knownCourts);
  await writeCourts(courts, (writtenCount) =>
    console.error(`Wrote ${writtenCount} of ${courts.length} courts`),
  );

  const skips = [
    ...records
      .map((record) => ({ record, reason: getSkipReason(record) }))
      .filter((skip) => skip.reason),
    ...knownRecords.map((record) => ({
      record,
      reason: "already on the map, or removed by a moderator",
    })),
  ];
  console.log(formatReport({ courts, groups: newGroups, skips }));
});

import { groupItems } from "../../functions/domain/lists.js";

/** Returns a line for each record and then the totals. `groups[index]` became `courts[index]`. */
export function formatReport({ courts, groups, skips }) {
  const addedLines = courts.map(({ name }, index) => `added   ${groups[index][0].label}: ${name}`);
  const mergedLines = groups.flatMap(([, ...mergedRecords], index) =>
    mergedRecords.map(
      ({ label }) => `merged  ${label}: within 40 m of a record of ${courts[index].name}`,
    ),
  );
  const skipsByReason = [...groupItems(skips, (skip) => skip.reason)];

  return [
    ...addedLines,
    ...mergedLines,
    ...skips.map(({ record, reason }) => `skipped ${record.label}: ${reason}`),
    "",
    `Added ${addedLines.length}, merged ${mergedLines.length}, skipped ${skips.length}`,
    ...skipsByReason.map(([reason, members]) => `  ${members.length} ${reason}`),
  ].join("\n");
}

import { collections, fetchDocument, fetchDocuments } from "../../functions/common/database.js";
import { processDocuments } from "../../functions/common/paging.js";
import { getReportTargetRef } from "../../functions/players/createReport.js";
import { UsageError } from "../commandLine.js";

const openReports = collections.reports.where("resolvedAt", "==", null);

export async function listReports() {
  const reports = await fetchDocuments(openReports.orderBy("createdAt"));
  return [
    ...(await Promise.all(reports.map(formatReport))),
    `Open reports: ${reports.length}`,
  ].join("\n");
}

export async function resolveReports(targetId) {
  await processDocuments(openReports.where("targetId", "==", targetId), ({ ref }) =>
    ref.update({ resolvedAt: new Date() }),
  );
  return `Closed the reports about ${targetId}`;
}

export async function fetchTarget(targetType, targetId) {
  const target = await fetchDocument(getReportTargetRef({ targetType, targetId }));
  if (!target) throw new UsageError(`${targetType} ${targetId} does not exist`);
  return target;
}

/** Prints players' text as JSON, so that it cannot pass for a line of the listing. */
async function formatReport({ targetType, targetId, reporterId, reason, comment, createdAtMs }) {
  const { displayName, photoUrl, name, address, createdBy, note, organiserId } = await fetchTarget(
    targetType,
    targetId,
  );
  return [
    `${new Date(createdAtMs).toISOString()} ${targetType} ${targetId}: ${reason}, reported by ${reporterId}`,
    `  comment: ${JSON.stringify(comment)}`,
    `  content: ${JSON.stringify({ displayName, photoUrl, name, address, createdBy, note, organiserId })}`,
  ].join("\n");
}

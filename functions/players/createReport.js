import { z } from "zod";
import { collections, readDocuments, runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { deriveDocumentId } from "../common/hashes.js";
import { consumeDailyLimit } from "../common/rateLimits.js";
import { idSchema, textSchema } from "../common/schemas.js";
import { assertOtherPlayer } from "../domain/profile.js";
import { parseReportComment, REPORT_REASONS, REPORT_TARGET_TYPES } from "../domain/reports.js";
import { RuleError } from "../domain/RuleError.js";

const COLLECTION_BY_TARGET_TYPE = {
  player: collections.users,
  court: collections.courts,
  game: collections.games,
};

export const createReport = defineCallable(
  {
    input: {
      requestId: idSchema,
      targetType: z.enum(REPORT_TARGET_TYPES),
      targetId: idSchema,
      reason: z.enum(REPORT_REASONS),
      comment: textSchema.nullish(),
    },
  },
  async ({ requestId, targetType, targetId, reason, comment }, context) => {
    assertOtherPlayer(context.callerId, targetId);
    const report = {
      reporterId: context.callerId,
      targetType,
      targetId,
      reason,
      comment: parseReportComment(comment),
      createdAtMs: context.currentTimeMs,
      resolvedAtMs: null,
    };
    const reportRef = collections.reports.doc(deriveDocumentId(context.callerId, requestId));

    await runTransaction(async (transaction) => {
      const [storedReport, target] = await readDocuments(transaction, [
        reportRef,
        getReportTargetRef(report),
      ]);
      if (storedReport) return;
      if (!target) {
        throw new RuleError(`${targetType}_not_found`, `${targetType} ${targetId} does not exist`);
      }
      await consumeDailyLimit(transaction, "reports", context);
      transaction.create(reportRef, report);
    });
  },
);

export function getReportTargetRef({ targetType, targetId }) {
  return COLLECTION_BY_TARGET_TYPE[targetType].doc(targetId);
}

import lookUpTimeZone from "@photostructure/tz-lookup";
import { z } from "zod";
import { collections, readDocument, runTransaction, updateDocument } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { deriveDocumentId } from "../common/hashes.js";
import { assertInoffensiveText } from "../common/offensiveText.js";
import { consumeDailyLimit } from "../common/rateLimits.js";
import { idSchema, textSchema } from "../common/schemas.js";
import { buildCourt, parseAddress, parseCourtName, SURFACES } from "../domain/court.js";
import { MAX_HOOP_COUNT, MIN_HOOP_COUNT } from "../domain/limits.js";
import { RuleError } from "../domain/RuleError.js";
import { getActiveGamesQuery, readCourt } from "./courtDocuments.js";

const courtInput = {
  name: textSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hoops: z.int().min(MIN_HOOP_COUNT).max(MAX_HOOP_COUNT),
  surface: z.enum(SURFACES).nullish(),
  address: textSchema.nullish(),
  hasLights: z.boolean().nullish(),
};

export const createCourt = defineCallable(
  { input: { requestId: idSchema, ...courtInput } },
  async (input, context) => {
    const fields = { ...parseCourtFields(input), createdBy: context.callerId };
    const courtRef = collections.courts.doc(deriveDocumentId(context.callerId, input.requestId));
    await runTransaction(async (transaction) => {
      if (await readDocument(transaction, courtRef)) return;
      await consumeDailyLimit(transaction, "courts", context);
      transaction.create(courtRef, buildCourt(fields, context.currentTimeMs));
    });
    return { courtId: courtRef.id };
  },
);

export const updateCourt = defineCallable(
  { input: { courtId: idSchema, ...courtInput } },
  async ({ courtId, ...input }, { callerId, currentTimeMs }) => {
    const fields = parseCourtFields(input);
    await runTransaction(async (transaction) => {
      const court = await readCourt(transaction, courtId);
      if (court.createdBy !== callerId) {
        throw new RuleError(
          "not_court_creator",
          `user ${callerId} did not create court ${courtId}`,
        );
      }
      if (fields.lat !== court.lat || fields.lng !== court.lng) {
        await assertNoActiveGames(transaction, courtId, currentTimeMs);
      }
      updateDocument(transaction, collections.courts.doc(courtId), fields);
    });
  },
);

function parseCourtFields({ name, address, lat, lng, hoops, surface = null, hasLights = null }) {
  const texts = { name: parseCourtName(name), address: parseAddress(address) };
  assertInoffensiveText(texts);
  return { ...texts, lat, lng, hoops, surface, hasLights, timeZone: lookUpTimeZone(lat, lng) };
}

async function assertNoActiveGames(transaction, courtId, currentTimeMs) {
  const games = await transaction.get(getActiveGamesQuery(courtId, currentTimeMs).limit(1));
  if (!games.empty) {
    throw new RuleError(
      "court_has_games",
      `lat and lng cannot change while court ${courtId} has unfinished games`,
      { fieldName: "position" },
    );
  }
}

import { z } from "zod";
import { collections, readDocuments, runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { assertActiveProfile, requireSignIn } from "../common/guards.js";
import { assertInoffensiveText } from "../common/offensiveText.js";
import { levelSchema, textSchema } from "../common/schemas.js";
import {
  buildProfile,
  getNameFields,
  isRatingEstablished,
  isReservedName,
  parseDisplayName,
} from "../domain/profile.js";
import { getInitialRating } from "../domain/rating.js";
import { RuleError } from "../domain/RuleError.js";
import { getNameReservationRef } from "./displayNames.js";
import { parsePhoto, replacePhoto } from "./photos.js";

/** Creates or edits the caller's profile. `photoBase64` is omitted to keep the photo, null to remove it. */
export const saveProfile = defineCallable(
  {
    guard: requireSignIn,
    input: {
      displayName: textSchema,
      selfLevel: levelSchema,
      photoBase64: z.string().min(1).nullish(),
    },
  },
  async ({ selfLevel, photoBase64, ...input }, { callerId: userId, currentTimeMs }) => {
    const displayName = parseDisplayName(input.displayName);
    assertInoffensiveText({ displayName });
    const jpeg = photoBase64 && parsePhoto(photoBase64);
    const profileRef = collections.users.doc(userId);
    const reservationRef = getNameReservationRef(displayName);

    await runTransaction(async (transaction) => {
      const [storedProfile, reservation] = await readDocuments(transaction, [
        profileRef,
        reservationRef,
      ]);
      const profile =
        storedProfile ?? buildProfile({ userId, displayName, selfLevel, currentTimeMs });
      assertActiveProfile(profile);
      if (isReservedName(displayName) || (reservation && reservation.userId !== userId)) {
        throw new RuleError("display_name_conflict", `displayName "${displayName}" is in use`, {
          fieldName: "displayName",
        });
      }

      transaction.delete(getNameReservationRef(profile.displayName));
      transaction.set(reservationRef, { userId });
      transaction.set(profileRef, {
        ...profile,
        ...getNameFields(displayName),
        ...(jpeg !== undefined && replacePhoto(transaction, profile, jpeg)),
        selfLevel,
        rating: isRatingEstablished(profile) ? profile.rating : getInitialRating(selfLevel),
      });
    });
  },
);

import { webOrigin } from "../common/configuration.js";
import { collections } from "../common/database.js";
import { MAX_PHOTO_BYTES } from "../domain/limits.js";
import { RuleError } from "../domain/RuleError.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function parsePhoto(photoBase64) {
  const jpeg = Buffer.from(photoBase64, "base64");
  if (jpeg.length > MAX_PHOTO_BYTES) {
    throw new RuleError(
      "photo_too_large",
      `photoBase64 must decode to at most ${MAX_PHOTO_BYTES} bytes, got ${jpeg.length}`,
    );
  }
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RuleError("photo_invalid", "photoBase64 must encode a JPEG image");
  }
  return jpeg;
}

/** Replaces the profile's photo, or removes it when `jpeg` is null. Returns the profile fields. */
export function replacePhoto(transaction, profile, jpeg) {
  if (profile.photoId) transaction.delete(collections.photos.doc(profile.photoId));
  if (!jpeg) return { photoId: null, photoUrl: null };

  const photoRef = collections.photos.doc();
  transaction.create(photoRef, { userId: profile.id, jpeg });
  return { photoId: photoRef.id, photoUrl: `${webOrigin.value()}/photos/${photoRef.id}` };
}

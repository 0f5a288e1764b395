import { collections, fetchDocument } from "../common/database.js";
import { idSchema } from "../common/schemas.js";

// A day at most, so that caches drop a photo soon after its owner removes it.
const CACHE_CONTROL = "public, max-age=86400, immutable";

export async function sendPhoto(request, response, next) {
  const { success, data: photoId } = idSchema.safeParse(request.params.photoId);
  const photo = success && (await fetchDocument(collections.photos.doc(photoId)));
  if (!photo) return next();
  return response.set("Cache-Control", CACHE_CONTROL).type("image/jpeg").send(photo.jpeg);
}

export function sendOpenGraphImage(request, response) {
  response.set("Cache-Control", CACHE_CONTROL);
  response.sendFile("og-image.png", { root: import.meta.dirname });
}

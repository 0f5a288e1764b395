import { collections } from "../common/database.js";
import { isUnsubscribeLinkValid } from "../notifications/unsubscribeLinks.js";
import { sendNotFoundPage, sendPage } from "./pages.js";

export function verifyUnsubscribeLink(request, response, next) {
  return isUnsubscribeLinkValid(request.params) ? next() : sendNotFoundPage(request, response);
}

/** A GET only asks for confirmation, because mail scanners follow every link. */
export function sendUnsubscribePage(request, response) {
  sendPage(response, "message", {
    title: "Stop game e-mails?",
    description: "You'll only hear of changes, cancellations and open spots when you open Rimside.",
    submitLabel: "Unsubscribe",
  });
}

export async function unsubscribePlayer(request, response) {
  const preferencesRef = collections.preferences.doc(request.params.userId);
  await preferencesRef.set({ isEmailEnabled: false }, { merge: true });
  sendPage(response, "message", {
    title: "You're unsubscribed",
    description: "You can turn e-mail alerts back on in your Rimside profile.",
  });
}

import { getOrigin } from "../localProject.js";
import { waitUntil } from "./waitUntil.js";

/** Returns the messages that the local SMTP server has received for `email`, oldest first. */
export async function fetchMail(email) {
  const response = await fetch(`${getOrigin("mailInbox")}/?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Returns the newest message for `email` whose subject contains `subjectText`. */
export function waitForMail(email, subjectText) {
  return waitUntil(
    async () => (await fetchMail(email)).findLast(({ subject }) => subject.includes(subjectText)),
    `mail to ${email} with "${subjectText}" in its subject`,
  );
}

export async function waitForSignInCode(email) {
  const { subject } = await waitForMail(email, "Rimside code");
  return subject.match(/\d{6}/)[0];
}

export function setMailOutage(email, isRefused) {
  return fetch(`${getOrigin("mailInbox")}/outages/${email}`, {
    method: isRefused ? "PUT" : "DELETE",
  });
}

export async function countRefusals(email) {
  return (await fetch(`${getOrigin("mailInbox")}/outages/${email}`)).json();
}

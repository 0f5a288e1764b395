import { webOrigin } from "../common/configuration.js";
import { areSignaturesEqual, createSignature } from "../common/hashes.js";

export function getUnsubscribeUrl(userId) {
  return `${webOrigin.value()}/unsubscribe/${userId}/${signUserId(userId)}`;
}

export function isUnsubscribeLinkValid({ userId, signature }) {
  return areSignaturesEqual(signature, signUserId(userId));
}

function signUserId(userId) {
  return createSignature("unsubscribe", userId);
}

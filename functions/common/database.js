import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { decodeDocument, encodeFields } from "../domain/documents.js";

// Simultaneous joins contend for one game document and need more than the default 5 attempts.
const MAX_TRANSACTION_ATTEMPTS = 25;

const app = initializeApp();
export const auth = getAuth(app);
export const firestore = getFirestore(app);

function getCollection(name) {
  return firestore.collection(name).withConverter({
    toFirestore: encodeFields,
    fromFirestore: (snapshot) => decodeDocument(snapshot.id, snapshot.data()),
  });
}

export const collections = {
  activities: getCollection("activities"),
  blocks: getCollection("blocks"),
  courts: getCollection("courts"),
  deviceTokens: getCollection("deviceTokens"),
  displayNames: getCollection("displayNames"),
  follows: getCollection("follows"),
  games: getCollection("games"),
  notifications: getCollection("notifications"),
  participations: getCollection("participations"),
  photos: getCollection("photos"),
  preferences: getCollection("preferences"),
  rateLimits: getCollection("rateLimits"),
  reports: getCollection("reports"),
  respects: getCollection("respects"),
  schedules: getCollection("schedules"),
  shareCodes: getCollection("shareCodes"),
  signInCodes: getCollection("signInCodes"),
  users: getCollection("users"),
};

export function getParticipationRef(gameId, userId) {
  return collections.participations.doc(`${gameId}_${userId}`);
}

export function getFollowRef(followerId, followeeId) {
  return collections.follows.doc(`${followerId}_${followeeId}`);
}

export function getBlockRef(blockerId, blockedId) {
  return collections.blocks.doc(`${blockerId}_${blockedId}`);
}

export function runTransaction(updateFunction) {
  return firestore.runTransaction(updateFunction, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

/** Reads a document outside a transaction. Returns undefined when it does not exist. */
export async function fetchDocument(ref) {
  return (await ref.get()).data();
}

export async function fetchDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Reads documents in a transaction, in one round trip. A missing one is undefined. */
export async function readDocuments(transaction, refs) {
  if (refs.length === 0) return [];
  return (await transaction.getAll(...refs)).map((snapshot) => snapshot.data());
}

export async function readDocument(transaction, ref) {
  return (await transaction.get(ref)).data();
}

/** Encodes `fields` itself, because Firestore applies no converter to an update. */
export function updateDocument(transaction, ref, fields) {
  transaction.update(ref, encodeFields(fields));
}

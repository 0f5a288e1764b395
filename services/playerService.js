import { collection, doc, limit, orderBy, query, setDoc, where } from "firebase/firestore";
import { getSearchKey } from "../functions/domain/text.js";
import { PAGE_SIZE } from "../utils/pages.js";
import { fetchDocument, fetchDocuments, subscribeToDocument } from "./firestoreReads.js";

const HIGHEST_CODE_POINT = "\u{10FFFF}";

export function createPlayerService({ firestore, callFunction }) {
  const users = collection(firestore, "users");
  const preferences = collection(firestore, "preferences");

  return {
    fetchPlayer: (userId) => fetchDocument(doc(users, userId)),

    subscribeToPlayer: (userId, observer) => subscribeToDocument(doc(users, userId), observer),

    /** Returns the players whose name starts with `text`, whatever its case and accents. */
    async searchPlayers(text) {
      const prefix = getSearchKey(text);
      if (!prefix) return [];
      return fetchDocuments(
        query(
          users,
          where("searchName", ">=", prefix),
          where("searchName", "<", prefix + HIGHEST_CODE_POINT),
          orderBy("searchName"),
          limit(PAGE_SIZE),
        ),
      );
    },

    saveProfile: (profile) => callFunction("saveProfile", profile),

    subscribeToPreferences: (userId, observer) =>
      subscribeToDocument(doc(preferences, userId), observer),

    savePreferences: (userId, changes) =>
      setDoc(doc(preferences, userId), changes, { merge: true }),
  };
}

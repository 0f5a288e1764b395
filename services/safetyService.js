import { collection, query, where } from "firebase/firestore";
import { subscribeToQuery } from "./firestoreReads.js";

export function createSafetyService({ firestore, callFunction }) {
  const blocks = collection(firestore, "blocks");

  return {
    subscribeToBlocks: (userId, observer) =>
      subscribeToQuery(query(blocks, where("blockerId", "==", userId)), observer),

    blockPlayer: (userId) => callFunction("blockPlayer", { userId }),
    unblockPlayer: (userId) => callFunction("unblockPlayer", { userId }),
    createReport: (report) => callFunction("createReport", report),
  };
}

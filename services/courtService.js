import {
  average,
  collection,
  count,
  doc,
  getAggregateFromServer,
  getCountFromServer,
  limit,
  query,
} from "firebase/firestore";
import { getBoundsConstraints } from "./boundsConstraints.js";
import { fetchDocument, fetchDocuments, subscribeToDocument } from "./firestoreReads.js";

export function createCourtService({ firestore, callFunction }) {
  const courts = collection(firestore, "courts");
  const getBoundsQuery = (bounds) => query(courts, ...getBoundsConstraints(bounds));

  return {
    fetchCourt: (courtId) => fetchDocument(doc(courts, courtId)),

    subscribeToCourt: (courtId, observer) => subscribeToDocument(doc(courts, courtId), observer),

    fetchCourtsInBounds: (bounds) => fetchDocuments(getBoundsQuery(bounds)),

    /** Stops at `maxCount`, so that a count costs one read however many courts there are. */
    async countCourtsInBounds(bounds, maxCount) {
      const snapshot = await getCountFromServer(query(getBoundsQuery(bounds), limit(maxCount)));
      return snapshot.data().count;
    },

    /** Returns the number of courts and their mean position. */
    async summarizeCourtsInBounds(bounds) {
      const aggregates = { courtCount: count(), lat: average("lat"), lng: average("lng") };
      return (await getAggregateFromServer(getBoundsQuery(bounds), aggregates)).data();
    },

    createCourt: (court) => callFunction("createCourt", court),

    updateCourt: (courtId, court) => callFunction("updateCourt", { courtId, ...court }),
  };
}

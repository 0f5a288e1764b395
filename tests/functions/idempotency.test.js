import { collections, fetchDocuments } from "../../functions/common/database.js";
import { MUTATION_SCENARIOS } from "../support/callScenarios.js";
import { getIds } from "../support/players.js";

const USER_FIELD_BY_COLLECTION = {
  users: "authId",
  courts: "createdBy",
  games: "organiserId",
  participations: "userId",
  respects: "fromUserId",
  follows: "followerId",
  blocks: "blockerId",
  activities: "userId",
  notifications: "actorId",
  reports: "reporterId",
};

/** Returns the documents of `players`, without the field that the mail trigger changes by itself. */
async function fetchState(players) {
  const documents = await Promise.all(
    Object.entries(USER_FIELD_BY_COLLECTION).map(([collectionName, fieldName]) =>
      fetchDocuments(collections[collectionName].where(fieldName, "in", getIds(players))),
    ),
  );
  return documents.flat().map(({ mailDueAtMs, ...document }) => document);
}

test.each(Object.keys(MUTATION_SCENARIOS))(
  "%s has one effect when repeated after a lost response",
  async (name) => {
    const { caller, players, input } = await MUTATION_SCENARIOS[name]();
    const callAndFetchState = async () => ({
      response: await caller.callFunction(name, input),
      state: await fetchState([caller, ...players]),
    });
    const firstResult = await callAndFetchState();

    expect(await callAndFetchState()).toEqual(firstResult);
  },
);

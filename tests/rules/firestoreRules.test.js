import { readFileSync } from "node:fs";
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from "firebase/firestore";

const DEVICE_TOKEN = { userId: "ana", pushSubscriptionId: "subscription", platform: "ios" };

const SHARED_DOCUMENTS = {
  "users/ana": { displayName: "Ana", rating: 1000, rank: "Rookie", deletedAt: null },
  "courts/mill": { createdBy: "ana" },
  "games/friday": { organiserId: "ana" },
  "participations/friday_ana": { userId: "ana" },
  "respects/friday_ana_bo": { fromUserId: "ana" },
  "follows/ana_bo": { followerId: "ana" },
  "activities/first": { userId: "ana" },
};
const PRIVATE_DOCUMENTS = {
  "notifications/first": { userId: "ana", type: "new_follower", readAt: null },
  "deviceTokens/phone": DEVICE_TOKEN,
  "schedules/ana": { startTimes: {} },
  "preferences/ana": { isEmailEnabled: true },
  "blocks/ana_bo": { blockerId: "ana", blockedId: "bo" },
};
const SERVER_DOCUMENTS = {
  "reports/first": { reporterId: "ana" },
  "signInCodes/ana": { codeHash: "hash" },
  "rateLimits/ana": { eventTimesMs: [] },
  "displayNames/ana": { userId: "ana" },
  "photos/first": { userId: "ana" },
  "shareCodes/ABCD2345": { gameId: "friday" },
};
const ALL_DOCUMENTS = { ...SHARED_DOCUMENTS, ...PRIVATE_DOCUMENTS, ...SERVER_DOCUMENTS };
const ALL_PATHS = Object.keys(ALL_DOCUMENTS);
const OWNER_WRITABLE_PATHS = ["deviceTokens/phone", "preferences/ana"];

let environment;
const databaseByCaller = {};

/** `caller` is "owner", "other", "signedOut", "noProfile", "deleted" or "suspended". */
function getRef(caller, path) {
  return doc(databaseByCaller[caller], path);
}

function writeFixtures() {
  const documents = {
    ...ALL_DOCUMENTS,
    "users/bo": { deletedAt: null },
    "users/deleted": { deletedAt: new Date() },
    "users/suspended": { deletedAt: null, suspendedAt: new Date() },
  };
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(database, path), data)),
    );
  });
}

beforeAll(async () => {
  // The SDK logs each denial, and these tests expect them.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-rimside-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  const userIdByCaller = {
    owner: "ana",
    other: "bo",
    noProfile: "noProfile",
    deleted: "deleted",
    suspended: "suspended",
  };
  for (const [caller, userId] of Object.entries(userIdByCaller)) {
    databaseByCaller[caller] = environment.authenticatedContext(userId).firestore();
  }
  databaseByCaller.signedOut = environment.unauthenticatedContext().firestore();
  await writeFixtures();
});
afterAll(() => environment.cleanup());

describe("reading", () => {
  test.each(Object.keys({ ...SHARED_DOCUMENTS, ...PRIVATE_DOCUMENTS }))(
    "allows the owner %s",
    async (path) => {
      await assertSucceeds(getDoc(getRef("owner", path)));
    },
  );

  test.each(Object.keys(SERVER_DOCUMENTS))("denies the owner %s", async (path) => {
    await assertFails(getDoc(getRef("owner", path)));
  });

  test.each(Object.keys(SHARED_DOCUMENTS))("allows another player %s", async (path) => {
    await assertSucceeds(getDoc(getRef("other", path)));
  });

  test.each(Object.keys({ ...PRIVATE_DOCUMENTS, ...SERVER_DOCUMENTS }))(
    "denies another player %s",
    async (path) => {
      await assertFails(getDoc(getRef("other", path)));
    },
  );

  test.each(ALL_PATHS)("denies a signed-out caller %s", async (path) => {
    await assertFails(getDoc(getRef("signedOut", path)));
  });

  test.each([...Object.keys(SHARED_DOCUMENTS), "users/deleted"])(
    "denies a deleted account %s",
    async (path) => {
      await assertFails(getDoc(getRef("deleted", path)));
    },
  );

  test.each(Object.keys(SHARED_DOCUMENTS))("denies a suspended account %s", async (path) => {
    await assertFails(getDoc(getRef("suspended", path)));
  });

  test.each(["suspended", "noProfile"])("allows a %s account its own profile", async (caller) => {
    await assertSucceeds(getDoc(getRef(caller, `users/${caller}`)));
  });

  test("denies a query for who has blocked the caller", async () => {
    await assertFails(
      getDocs(query(collection(databaseByCaller.other, "blocks"), where("blockedId", "==", "bo"))),
    );
  });
});

describe("denied writes", () => {
  describe.each(["other", "signedOut"])("as %s", (caller) => {
    test.each(ALL_PATHS)("denies setting %s", async (path) => {
      await assertFails(setDoc(getRef(caller, path), ALL_DOCUMENTS[path]));
    });

    test.each(ALL_PATHS)("denies deleting %s", async (path) => {
      await assertFails(deleteDoc(getRef(caller, path)));
    });

    test("denies marking a notification read", async () => {
      await assertFails(updateDoc(getRef(caller, "notifications/first"), { readAt: new Date() }));
    });
  });

  test.each(ALL_PATHS.filter((path) => !OWNER_WRITABLE_PATHS.includes(path)))(
    "denies the owner setting %s",
    async (path) => {
      await assertFails(setDoc(getRef("owner", path), ALL_DOCUMENTS[path]));
    },
  );

  test.each([
    ["users/ana", { rating: 3000 }],
    ["users/ana", { rank: "Legend" }],
    ["users/ana", { respectCount: 100 }],
    ["games/friday", { organiserId: "bo" }],
    ["notifications/first", { readAt: new Date(0), type: "game_cancelled" }],
    ["notifications/first", { readAt: "yesterday" }],
    ["preferences/ana", { role: "moderator" }],
    ["preferences/ana", { isEmailEnabled: "no" }],
    ["deviceTokens/phone", { userId: "bo" }],
    ["deviceTokens/phone", { role: "moderator" }],
  ])("denies the owner updating %s with %j", async (path, fields) => {
    await assertFails(updateDoc(getRef("owner", path), fields));
  });

  test("denies taking over another player's device token", async () => {
    await assertFails(
      setDoc(getRef("other", "deviceTokens/phone"), { ...DEVICE_TOKEN, userId: "bo" }),
    );
  });

  test("denies a new account creating its own profile", async () => {
    await assertFails(setDoc(getRef("noProfile", "users/noProfile"), { rank: "Legend" }));
  });

  test("denies a suspended account lifting its suspension", async () => {
    await assertFails(updateDoc(getRef("suspended", "users/suspended"), { suspendedAt: null }));
  });

  test.each(["deleted", "suspended"])("denies a %s account its own preferences", async (caller) => {
    await assertFails(setDoc(getRef(caller, `preferences/${caller}`), { isEmailEnabled: true }));
  });
});

describe("allowed writes", () => {
  afterEach(writeFixtures);

  test.each(OWNER_WRITABLE_PATHS)("allows the owner to set %s", async (path) => {
    await assertSucceeds(setDoc(getRef("owner", path), ALL_DOCUMENTS[path]));
  });

  test("allows the owner to mark a notification read", async () => {
    await assertSucceeds(updateDoc(getRef("owner", "notifications/first"), { readAt: new Date() }));
  });

  test("allows the owner to delete a device token", async () => {
    await assertSucceeds(deleteDoc(getRef("owner", "deviceTokens/phone")));
  });
});

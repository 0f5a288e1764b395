import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { collections, fetchDocuments } from "../../functions/common/database.js";
import { runScript } from "../support/commands.js";
import { createCourt, createUniquePosition } from "../support/games.js";
import { createUniqueId, getIds } from "../support/players.js";

const DEGREES_PER_METER = 1 / 111_195;
let filePath;
let origin;

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), "rimside-")), "courts.json");
  origin = createUniquePosition();
});
afterEach(() => rm(path.dirname(filePath), { recursive: true }));

/** Returns an Overpass node `northMeters` north of the test's origin. */
function createNode(northMeters, tags) {
  const id = Number(createUniqueId().slice(1));
  return {
    type: "node",
    id,
    lat: origin.lat + northMeters * DEGREES_PER_METER,
    lon: origin.lng,
    tags: { sport: "basketball", ...tags },
  };
}

async function importText(text) {
  await writeFile(filePath, text);
  return runScript("scripts/importCourts.js", filePath);
}

function importElements(elements) {
  return importText(JSON.stringify({ elements }));
}

function fetchImportedCourts() {
  return fetchDocuments(
    collections.courts.where("lng", ">", origin.lng - 1e-7).where("lng", "<", origin.lng + 1e-7),
  );
}

test("stores a record's facts", async () => {
  await importElements([
    createNode(0, {
      name: "Mill Park",
      hoops: "4",
      surface: "acrylic",
      lit: "yes",
      "addr:housenumber": "48",
      "addr:street": "Mill Street",
    }),
  ]);

  expect(await fetchImportedCourts()).toMatchObject([
    {
      name: "Mill Park",
      hoops: 4,
      surface: "synthetic",
      hasLights: true,
      address: "48 Mill Street",
      source: "openstreetmap",
    },
  ]);
});

test("leaves unknown facts empty", async () => {
  await importElements([createNode(0, { name: "Mill Park", surface: "paved", hoops: "several" })]);

  expect(await fetchImportedCourts()).toMatchObject([
    { hoops: null, surface: null, hasLights: null, address: null },
  ]);
});

test.each(["Basketball.", "ｂａｓｋｅｔｂａｌｌ"])(
  "imports a record with the sport %j",
  async (sport) => {
    await importElements([createNode(0, { name: "Mill Park", sport })]);

    expect(await fetchImportedCourts()).toMatchObject([{ name: "Mill Park" }]);
  },
);

test("names an unnamed court after its locality", async () => {
  origin = { lat: 64.1355 + 0.01, lng: -21.895 + Math.random() / 1000 };

  await importElements([createNode(0)]);

  const [court] = await fetchImportedCourts();
  await collections.courts.doc(court.id).delete();
  expect(court.name).toBe("Reykjavík Court North");
});

test("reads a GeoJSON polygon with a byte order mark at its centre", async () => {
  const { lat, lng } = origin;
  const ring = [
    [lng - 1e-4, lat - 1e-4],
    [lng + 1e-4, lat - 1e-4],
    [lng + 1e-4, lat + 1e-4],
    [lng - 1e-4, lat - 1e-4],
  ];
  const feature = {
    type: "Feature",
    properties: { name: "Mill Park" },
    geometry: { type: "Polygon", coordinates: [ring] },
  };

  await importText(`\uFEFF${JSON.stringify({ type: "FeatureCollection", features: [feature] })}`);

  expect(await fetchImportedCourts()).toMatchObject([{ lat: expect.closeTo(lat, 7) }]);
});

test("reads a GeoJSON feature whose type is in upper case", async () => {
  const geometry = { type: "Point", coordinates: [origin.lng, origin.lat] };
  const feature = { type: "FEATURE", properties: { name: "Mill Park" }, geometry };

  await importText(JSON.stringify({ features: [feature] }));

  expect(await fetchImportedCourts()).toMatchObject([{ name: "Mill Park" }]);
});

test("positions a way by its outline nodes", async () => {
  const nodes = [0, 100].map((northMeters) => ({ ...createNode(northMeters), tags: undefined }));
  const way = { type: "way", id: nodes[0].id, nodes: getIds(nodes), tags: { name: "Mill Park" } };

  await importElements([way, ...nodes]);

  expect(await fetchImportedCourts()).toMatchObject([
    { lat: expect.closeTo(origin.lat + 50 * DEGREES_PER_METER, 7) },
  ]);
});

test.each([
  [39, [3]],
  [41, [1, 2]],
])("for records %i m apart stores the hoop counts %j", async (distanceMeters, expectedHoops) => {
  await importElements([
    createNode(0, { name: "North", hoops: "1" }),
    createNode(distanceMeters, { name: "South", hoops: "2" }),
  ]);

  expect((await fetchImportedCourts()).map((court) => court.hoops).sort()).toEqual(expectedHoops);
});

test("reports what it added, merged and skipped, and why", async () => {
  const { stdout } = await importElements([
    createNode(0, { name: "Mill Park", sport: "tennis; Basketball" }),
    createNode(10),
    createNode(100, { access: "private" }),
    createNode(200, { sport: "tennis" }),
    { ...createNode(300), lat: null },
  ]);

  expect(stdout).toContain(
    "Added 1, merged 1, skipped 3\n  1 tagged as private\n  1 tagged only for other sports\n  1 no valid WGS 84 position",
  );
});

test("changes nothing on a second run, even after an edit", async () => {
  const elements = [createNode(0, { name: "Mill Park" }), createNode(30), createNode(60)];
  await importElements(elements);
  const [court] = await fetchImportedCourts();
  await collections.courts.doc(court.id).update({ name: "The Cage" });

  await importElements(elements.reverse());

  expect(await fetchImportedCourts()).toEqual([{ ...court, name: "The Cage" }]);
});

test("adds nothing beside a player's court", async () => {
  await createCourt({ ...origin, name: "The Cage" });

  await importElements([createNode(20, { name: "Mill Park" })]);

  expect(await fetchImportedCourts()).toMatchObject([{ name: "The Cage" }]);
});

test("does not add a court that a moderator removed", async () => {
  const elements = [createNode(0, { name: "Mill Park" })];
  await importElements(elements);
  const [court] = await fetchImportedCourts();
  await runScript("scripts/moderate.js", "remove-court", court.id);

  const { stdout } = await importElements(elements);

  expect(stdout).toContain("Added 0, merged 0, skipped 1");
});

test.each([
  [
    "truncated JSON",
    (node) => JSON.stringify([node, node]).slice(0, -5),
    /^Cannot read .* as UTF-8 JSON/,
  ],
  ["JSON of another format", (node) => JSON.stringify({ courts: [node] }), /must be Overpass JSON/],
  [
    "a timed-out query",
    (node) => JSON.stringify({ elements: [node], remark: "runtime error: Query timed out" }),
    /incomplete Overpass result/,
  ],
])("refuses %s and writes nothing", async (_, getText, expectedMessage) => {
  const result = await importText(getText(createNode(0)));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(expectedMessage) });
  expect(await fetchImportedCourts()).toEqual([]);
});

test("refuses a file above 50 MB", async () => {
  await writeFile(filePath, "");
  await truncate(filePath, 50 * 1024 * 1024 + 1);

  const { stderr } = await runScript("scripts/importCourts.js", filePath);

  expect(stderr).toContain("the limit is 50 MB");
});

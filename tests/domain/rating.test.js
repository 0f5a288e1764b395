import fc from "fast-check";
import { getInitialRating, getRatingChanges } from "../../functions/domain/rating.js";

test.each([
  [1, 900],
  [3, 1000],
  [5, 1100],
])("starts level %i at rating %i", (level, expectedRating) => {
  expect(getInitialRating(level)).toBe(expectedRating);
});

// Elo's expected scores: 10/11 for a lead of 400, 0.75975 for 200 and 0.64006 for 100.
test.each([
  [[1000], [1000], "A", 8],
  [[1000], [1000], "draw", 0],
  [[1400], [1000], "A", 1.4545],
  [[1400], [1000], "B", -14.5455],
  [[1300, 1100], [900, 1100], "A", 3.844],
  [[1000], [1100], "A", 10.241],
  [[1200], [1000], "draw", -4.156],
])(
  "changes A for %j against %j with winner %s by %d",
  (ratingsA, ratingsB, winner, expectedChange) => {
    expect(getRatingChanges({ ratingsA, ratingsB, winner }).A).toBeCloseTo(expectedChange, 3);
  },
);

test("is zero-sum", () => {
  const teamArbitrary = fc.array(fc.integer({ min: 500, max: 2000 }), {
    minLength: 5,
    maxLength: 5,
  });
  const property = fc.property(
    teamArbitrary,
    teamArbitrary,
    fc.constantFrom("A", "B", "draw"),
    (ratingsA, ratingsB, winner) => {
      const changes = getRatingChanges({ ratingsA, ratingsB, winner });
      expect(changes.A + changes.B).toBe(0);
    },
  );
  fc.assert(property, { seed: 20270109 });
});

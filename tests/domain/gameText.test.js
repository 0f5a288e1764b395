import { formatAvailability } from "../../functions/domain/gameText.js";

test.each([
  [4, 0, "Needs 2 more"],
  [6, 0, "2 spots left"],
  [7, 0, "1 spot left"],
  [8, 0, "Full"],
  [8, 2, "Full · 2 waiting"],
])(
  "describes a 3v3 with %i of 8 joined and %i waiting as %s",
  (joinedCount, waitlistCount, expectedText) => {
    expect(formatAvailability({ format: "3v3", capacity: 8, joinedCount, waitlistCount })).toBe(
      expectedText,
    );
  },
);

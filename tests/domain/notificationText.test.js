import { describeNotification } from "../../functions/domain/notificationText.js";

describe("a change notification", () => {
  function describeChange(fields) {
    const notification = {
      type: "game_changed",
      format: "3v3",
      timeZone: "UTC",
      startAtMs: Date.parse("2027-01-12T20:00Z"),
      previousStartAtMs: Date.parse("2027-01-12T19:00Z"),
      ...fields,
    };
    return describeNotification(notification, {
      courtName: "Mill Street",
      clock: { timeZone: "UTC", uses24HourClock: true },
    }).body;
  }

  test("gives the new and the old time", () => {
    expect(describeChange({ changedFields: ["startAtMs"] })).toBe(
      "3v3 at Mill Street. New time: Tue 12 Jan, 20:00 (was Tue 12 Jan, 19:00).",
    );
  });

  test("names the new court", () => {
    expect(describeChange({ changedFields: ["courtId"] })).toBe(
      "3v3 on Tue 12 Jan, 20:00. New court: Mill Street.",
    );
  });

  test("warns of a conflict", () => {
    expect(describeChange({ changedFields: ["startAtMs"], hasConflict: true })).toContain(
      "It now clashes with another of your games.",
    );
  });
});

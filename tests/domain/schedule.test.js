import { MINUTE_MS } from "../../functions/domain/durations.js";
import { hasScheduleConflict } from "../../functions/domain/schedule.js";

test.each([
  [119, true],
  [-119, true],
  [120, false],
  [-120, false],
])("decides the conflict of starts %i minutes apart", (minuteCount, expected) => {
  const schedule = [{ gameId: "other", startAtMs: minuteCount * MINUTE_MS }];
  expect(hasScheduleConflict(schedule, { id: "new", startAtMs: 0 })).toBe(expected);
});

import { getInitialGameValues, getNewStartMs } from "../../utils/gameForm.js";

test.each([
  ["2027-01-12T09:00Z", { day: 12, hour: 19 }],
  ["2027-01-12T18:30Z", { day: 12, hour: 20 }],
  ["2027-01-12T21:00Z", { day: 13, hour: 19 }],
  ["2027-01-12T23:50Z", { day: 13, hour: 19 }],
])("at %s preselects the start %j", (isoTime, expectedFields) => {
  const { startAt } = getInitialGameValues({ timeZone: "UTC", currentTimeMs: Date.parse(isoTime) });
  expect(startAt).toEqual({ year: 2027, month: 1, minute: 0, ...expectedFields });
});

test("treats an untouched start with seconds as unchanged", () => {
  const game = { startAtMs: Date.parse("2027-01-12T19:00:30Z"), timeZone: "UTC" };
  const { startAt } = getInitialGameValues({ game });
  expect(getNewStartMs({ startAt, timeZone: "UTC", game })).toBeNull();
});

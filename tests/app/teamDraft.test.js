import { EMPTY_DRAFT, getDraftPresentIds, getDraftTeams } from "../../utils/teamDraft.js";

const GAME = {
  format: "3v3",
  playerIds: ["ana", "bo", "dee"],
  waitlistIds: ["kofi", "sam"],
  checkedInIds: ["sam", "bo", "ana"],
};

test("ticks checked-in players in join order, with the waitlist last", () => {
  expect(getDraftPresentIds(EMPTY_DRAFT, GAME)).toEqual(["ana", "bo", "sam"]);
});

test("lets the organiser's ticks override check-ins", () => {
  const draft = { ...EMPTY_DRAFT, attendanceById: { bo: false, dee: true } };
  expect(getDraftPresentIds(draft, GAME)).toEqual(["ana", "dee", "sam"]);
});

test("discards teams that hold a player who has left", () => {
  const draft = { ...EMPTY_DRAFT, teams: { A: ["ana"], B: ["yuki"], C: [] } };
  expect(getDraftTeams(draft, GAME)).toBeNull();
});

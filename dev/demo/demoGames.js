import { DEMO_PLAYERS } from "./demoPlayers.js";

const ALL_IDS = DEMO_PLAYERS.map((player) => player.id);

/**
 * A game starts `minuteOffset` from now, or at `hour` local time `dayOffset` days from today.
 * Its first player is the organiser.
 */
export const DEMO_GAMES = [
  {
    courtId: "harbour",
    start: { dayOffset: -6, hour: 11 },
    playerIds: ["lena", "ana", "zoe"],
    winner: null,
  },
  {
    courtId: "riverside",
    start: { dayOffset: -3, hour: 19 },
    playerIds: ["ana", "kofi", "sam", "marco", "yuki", "noah"],
    teams: { A: ["ana", "kofi", "sam"], B: ["marco", "yuki", "noah"], C: [] },
    winner: "B",
  },
  {
    courtId: "mill",
    start: { minuteOffset: -26 * 60 },
    format: "4v4",
    playerIds: ["marco", "ana", "kofi", "sam", "dee", "yuki", "tariq", "noah", "bo"],
    teams: { A: ["marco", "ana", "kofi", "sam"], B: ["dee", "yuki", "tariq", "noah"], C: ["bo"] },
    winner: "A",
  },
  {
    courtId: "harbour",
    start: { minuteOffset: -90 },
    playerIds: ["marco", "lena", "priya", "jonas", "zoe", "olga"],
    guests: [{ id: "guest-luis", name: "Luis", level: 3 }],
    teams: { A: ["marco", "priya", "guest-luis"], B: ["lena", "zoe", "jonas"], C: [] },
  },
  {
    courtId: "riverside",
    start: { minuteOffset: 45 },
    playerIds: ["ana", "dee", "kofi", "yuki", "bo", "sam", "tariq"],
    checkedInIds: ["ana", "kofi", "yuki", "bo", "sam", "tariq"],
    note: "Half court, first to 11. All levels welcome. I'll bring the ball.",
  },
  {
    courtId: "riverside",
    start: { minuteOffset: 180 },
    format: "5v5",
    playerIds: ALL_IDS.slice(9).concat("lena"),
    waitlistIds: ["kofi", "sam"],
  },
  {
    courtId: "mill",
    start: { dayOffset: 1, hour: 18 },
    format: "4v4",
    playerIds: ["dee", "tariq", "bo"],
    note: "Easy pace. First-timers welcome.",
  },
  {
    courtId: "harbour",
    start: { dayOffset: 2, hour: 11 },
    format: "5v5",
    playerIds: ALL_IDS.slice(6, 18),
    waitlistIds: ["ana"],
  },
  {
    courtId: "cage",
    start: { dayOffset: 3, hour: 20 },
    playerIds: ["kofi", "ana", "ines"],
    isCancelled: true,
  },
  {
    courtId: "union",
    start: { dayOffset: 5, hour: 19 },
    format: "5v5",
    capacity: 20,
    playerIds: [...ALL_IDS].reverse(),
    note: "Open gym, four teams, winner stays on. Bring a light and a dark shirt.",
  },
];

/** Totals before the demo games. Bo is one respect short of Starter, to show the celebration. */
export const DEMO_PLAYERS = [
  {
    id: "ana",
    displayName: "Ana",
    rating: 1098,
    gamesPlayed: 12,
    respectCount: 19,
    description: "Has teams to form and respect to give",
  },
  {
    id: "marco",
    displayName: "Marco",
    rating: 1148,
    gamesPlayed: 34,
    respectCount: 41,
    description: "Has a result to record",
  },
  {
    id: "bo",
    displayName: "Bo",
    rating: 950,
    gamesPlayed: 18,
    respectCount: 22,
    description: "Ranks up when Ana gives him respect",
  },
  {
    id: "dee",
    displayName: "Dee",
    rating: 1205,
    gamesPlayed: 88,
    respectCount: 132,
    description: "A Legend who can check in",
  },
  { id: "kofi", displayName: "Kofi", rating: 1000, gamesPlayed: 16, respectCount: 21 },
  { id: "yuki", displayName: "Yuki", rating: 1032, gamesPlayed: 11, respectCount: 14 },
  { id: "lena", displayName: "Lena", rating: 1121, gamesPlayed: 27, respectCount: 38 },
  { id: "sam", displayName: "Sam", rating: 987, gamesPlayed: 4, respectCount: 3 },
  { id: "tariq", displayName: "Tariq", rating: 1064, gamesPlayed: 9, respectCount: 10 },
  { id: "ines", displayName: "Inês", rating: 1012, gamesPlayed: 6, respectCount: 7 },
  { id: "noah", displayName: "Noah", rating: 905, gamesPlayed: 1, respectCount: 1 },
  { id: "priya", displayName: "Priya", rating: 1077, gamesPlayed: 19, respectCount: 25 },
  { id: "jonas", displayName: "Jonas", rating: 968, gamesPlayed: 3, respectCount: 2 },
  { id: "zoe", displayName: "Zoe", rating: 1103, gamesPlayed: 22, respectCount: 36 },
  { id: "emeka", displayName: "Emeka", rating: 1041, gamesPlayed: 8, respectCount: 12 },
  { id: "hana", displayName: "Hana", rating: 994, gamesPlayed: 5, respectCount: 6 },
  { id: "rui", displayName: "Rui", rating: 1019, gamesPlayed: 7, respectCount: 4 },
  { id: "olga", displayName: "Olga", rating: 940, gamesPlayed: 2, respectCount: 2 },
  { id: "theo", displayName: "Theo", rating: 1055, gamesPlayed: 14, respectCount: 11 },
  {
    id: "max",
    displayName: "Maximiliano Vasconcellos",
    rating: 1008,
    gamesPlayed: 10,
    respectCount: 9,
  },
];

export const DEMO_LOGINS = DEMO_PLAYERS.filter((player) => player.description);

export function getDemoEmail(playerId) {
  return `${playerId}@rimside.test`;
}

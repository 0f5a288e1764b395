import { isGuestId } from "../functions/domain/teams.js";
import { createPlaceholderPlayer, useCachedPlayers } from "./usePlayers.js";

/** Returns the profiles of a team's members. One of `guests` gets an object of the same shape. */
export function useTeamMembers(ids, guests) {
  const players = useCachedPlayers(ids.map((id) => (isGuestId(id) ? null : id)));
  return ids.map((id, index) => {
    const guest = guests.find((candidate) => candidate.id === id);
    if (guest) return { id, isGuest: true, displayName: guest.name };
    return players[index] ?? createPlaceholderPlayer(id);
  });
}

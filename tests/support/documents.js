import {
  collections,
  fetchDocument,
  fetchDocuments,
  getParticipationRef,
} from "../../functions/common/database.js";

export function fetchGame(gameId) {
  return fetchDocument(collections.games.doc(gameId));
}

export function fetchCourt(courtId) {
  return fetchDocument(collections.courts.doc(courtId));
}

export function fetchProfile(player) {
  return fetchDocument(collections.users.doc(player.id));
}

export function fetchRatings(players) {
  return Promise.all(players.map(async (player) => (await fetchProfile(player)).rating));
}

export function fetchParticipation(gameId, player) {
  return fetchDocument(getParticipationRef(gameId, player.id));
}

export function fetchMatches(collectionName, fieldName, value) {
  return fetchDocuments(collections[collectionName].where(fieldName, "==", value));
}

export async function fetchNotifications(player, type) {
  const notifications = await fetchMatches("notifications", "userId", player.id);
  return notifications.filter((notification) => notification.type === type);
}

export async function fetchActivityTypes(player) {
  return (await fetchMatches("activities", "userId", player.id)).map((activity) => activity.type);
}

export function fetchPreferences(player) {
  return fetchDocument(collections.preferences.doc(player.id));
}

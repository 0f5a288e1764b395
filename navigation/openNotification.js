export function openNotification(navigation, { gameId, actorId }) {
  if (gameId) navigation.navigate("GameDetail", { gameId });
  else navigation.navigate("Player", { userId: actorId });
}

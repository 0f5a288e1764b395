import { useEffect } from "react";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { useCachedMatches } from "../hooks/useLiveData.js";
import { useRequest } from "../hooks/useRequest.js";

/** Resolves a share code, from the cache if it can, and replaces itself with Game detail. */
export default function GameLinkScreen({ navigation, route }) {
  const { shareCode } = route.params;
  const [cachedGame] = useCachedMatches("games", (game) => game.shareCode === shareCode);
  const request = useRequest(
    useServices().gameService.fetchGameByShareCode,
    cachedGame ? null : shareCode,
  );
  const gameId = (cachedGame ?? request.data)?.id;

  useEffect(() => {
    if (gameId) navigation.replace("GameDetail", { gameId });
  }, [navigation, gameId]);

  return <PlaceholderScreen resource={request} subject="Game" />;
}

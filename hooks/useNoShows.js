import { useState } from "react";
import { useClock } from "../contexts/ClockContext.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { isNoShow } from "../functions/domain/outcomes.js";
import { useCachedPlayers } from "./usePlayers.js";
import { useSubscription } from "./useSubscription.js";

/** Returns the resource of the players whom a result recorded now would make no-shows. */
export function useNoShows(game) {
  const { gameService } = useServices();
  const { currentTimeMs } = useClock();
  const [participations, setParticipations] = useState([]);
  const { hasLoaded, error, retry } = useSubscription({
    subscribe: gameService.subscribeToAbsentPlayers,
    key: game.id,
    onData: setParticipations,
  });
  const noShows = participations.filter((participation) =>
    isNoShow(game, participation, currentTimeMs),
  );
  const players = useCachedPlayers(noShows.map((participation) => participation.userId));
  return { data: hasLoaded && players.every(Boolean) ? players : undefined, error, retry };
}

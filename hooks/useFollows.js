import { useMemo } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { getUniqueItems, omitItems } from "../functions/domain/lists.js";
import { isActivePlayer } from "../functions/domain/profile.js";
import { getPresentIds } from "../functions/domain/roster.js";
import { useUserId } from "../stores/sessionStore.js";
import { useAction } from "./useAction.js";
import { useBlockedIds } from "./useBlocks.js";
import { useCachedGames, useGameHistory, useGameVisibility, useOwnGames } from "./useGames.js";
import { useCachedMatches, useLiveDocument, useLiveQuery } from "./useLiveData.js";
import { usePagedList } from "./usePagedList.js";
import { useCachedPlayers } from "./usePlayers.js";

const SUGGESTION_GAME_COUNT = 3;
const MAX_SUGGESTION_COUNT = 8;

/** Returns whether the player follows `userId`, and the action that reverses that. */
export function useFollow(userId) {
  const { followService } = useServices();
  const follow = useLiveDocument(
    "follows",
    followService.subscribeToFollow,
    `${useUserId()}_${userId}`,
  );
  const isFollowing = Boolean(follow.data);
  const toggle = useAction(() =>
    isFollowing ? followService.unfollowPlayer(userId) : followService.followPlayer(userId),
  );
  return { isFollowing, toggle };
}

/** @param {"followers" | "following"} relation */
export function useFollowList(userId, relation) {
  const { followService } = useServices();
  const getPages =
    relation === "followers" ? followService.getFollowerPages : followService.getFollowingPages;
  const pageSource = useMemo(() => getPages(userId), [getPages, userId]);
  return usePagedList(`${relation}_${userId}`, pageSource);
}

export function usePlayerActivities(userId) {
  const { followService } = useServices();
  const pageSource = useMemo(
    () => followService.getActivityPages([userId]),
    [followService, userId],
  );
  return useActivityList(`activities_${userId}`, pageSource);
}

export function useFeed() {
  const { followService } = useServices();
  const follows = useLiveQuery({
    tableName: "follows",
    subscribe: followService.subscribeToFollowing,
    key: useUserId(),
    matchesKey: isFollowBy,
  });
  const loadedFollows = follows.hasLoaded ? follows.data : null;
  const pageSource = useMemo(
    () =>
      loadedFollows &&
      followService.getActivityPages(loadedFollows.map((follow) => follow.followeeId)),
    [followService, loadedFollows],
  );
  const feed = useActivityList("feed", pageSource);
  return follows.error ? { ...feed, error: follows.error, retry: follows.retry } : feed;
}

/** Returns players from the player's recent and upcoming games. */
export function useSuggestedPlayers() {
  const recentHistory = useGameHistory().data?.slice(0, SUGGESTION_GAME_COUNT) ?? [];
  const playedGames = useCachedGames(recentHistory.map((participation) => participation.gameId));
  const userIds = getUniqueItems([
    ...playedGames.filter(Boolean).flatMap(getPresentIds),
    ...useOwnGames().flatMap((game) => game.playerIds),
  ]);
  const suggestedIds = omitItems(userIds, [useUserId(), ...useBlockedIds()]);
  return useCachedPlayers(suggestedIds.slice(0, MAX_SUGGESTION_COUNT)).filter(isActivePlayer);
}

/** Returns a paged list of activities, without those about a blocked player's game. */
function useActivityList(listId, pageSource) {
  const list = usePagedList(listId, pageSource);
  const isVisible = useGameVisibility();
  const hiddenGameIds = useCachedMatches("games", (game) => !isVisible(game)).map(
    (game) => game.id,
  );
  return {
    ...list,
    data: list.data?.filter((activity) => !hiddenGameIds.includes(activity.refId)),
  };
}

function isFollowBy(follow, userId) {
  return follow.followerId === userId;
}

import { useMemo } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { useUserId } from "../stores/sessionStore.js";
import { useGameVisibility } from "./useGames.js";
import { useCachedMatches, useLiveQuery } from "./useLiveData.js";
import { usePagedList } from "./usePagedList.js";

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

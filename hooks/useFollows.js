import { useMemo } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { useCacheStore } from "../stores/cacheStore.js";
import { useUserId } from "../stores/sessionStore.js";
import { PAGE_SIZE } from "../utils/pages.js";
import { useAction } from "./useAction.js";
import { useLiveDocument } from "./useLiveData.js";
import { usePagedList } from "./usePagedList.js";

/** Returns whether the player follows `userId`, and the action that reverses that. */
export function useFollow(userId) {
  const { followService } = useServices();
  const follow = useLiveDocument(
    "follows",
    followService.subscribeToFollow,
    `${useUserId()}_${userId}`,
  );
  const isFollowing = Boolean(follow.data);
  const toggleAction = useAction(() =>
    isFollowing ? followService.unfollowPlayer(userId) : followService.followPlayer(userId),
  );
  return { isFollowing, toggleAction };
}

/** @param {"followers" | "following"} relation */
export function useFollowList(userId, relation) {
  const { followService } = useServices();
  const getPages =
    relation === "followers" ? followService.getFollowerPages : followService.getFollowingPages;
  const pageSource = useMemo(() => getPages(userId), [getPages, userId]);
  const list = usePagedList(`${relation}_${userId}`, pageSource);
  // Later pages have no listener, but `useFollow` caches null for a follow that has ended.
  const followById = useCacheStore((state) => state.follows);
  const isCurrent = (follow, index) => index < PAGE_SIZE || followById[follow.id] !== null;
  return { ...list, data: list.data?.filter(isCurrent) };
}

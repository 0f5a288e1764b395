import { useFollow } from "../../hooks/useFollows.js";
import Button from "../common/Button.js";

export default function FollowButton({ player, isCompact }) {
  const { isFollowing, toggleAction } = useFollow(player.id);
  const label = isFollowing ? "Unfollow" : "Follow";
  return (
    <Button
      label={label}
      aria-label={`${label} ${player.displayName}`}
      variant={isFollowing ? "secondary" : "primary"}
      isCompact={isCompact}
      requiresNetwork
      isPending={toggleAction.isPending}
      onPress={toggleAction.run}
    />
  );
}

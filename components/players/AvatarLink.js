import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { MIN_TOUCH_SIZE } from "../../styles/theme.js";
import Avatar from "./Avatar.js";
import PlayerLink from "./PlayerLink.js";

export default function AvatarLink({ userId, size = MIN_TOUCH_SIZE }) {
  const player = useCachedPlayer(userId);
  return (
    <PlayerLink player={player} hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}>
      <Avatar player={player} size={size} />
    </PlayerLink>
  );
}

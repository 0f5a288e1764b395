import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import PlayerRow from "../components/players/PlayerRow.js";
import { useBlock, useBlockedIds } from "../hooks/useBlocks.js";
import { useCachedPlayer } from "../hooks/usePlayers.js";

export default function BlockedPlayersScreen() {
  const blockedIds = useBlockedIds();
  return (
    <Screen>
      <ScreenHeader title="Blocked players" />
      <ScrollContent>
        {blockedIds.map((userId) => (
          <BlockedPlayerRow key={userId} userId={userId} />
        ))}
        {blockedIds.length === 0 && (
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody is blocked"
            message="To block a player, open their profile and tap the three dots."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function BlockedPlayerRow({ userId }) {
  const player = useCachedPlayer(userId);
  const { unblockAction } = useBlock(player);
  return (
    <PlayerRow
      player={player}
      action={
        <Button
          label="Unblock"
          aria-label={`Unblock ${player.displayName}`}
          variant="secondary"
          isCompact
          isPending={unblockAction.isPending}
          onPress={unblockAction.run}
        />
      }
    />
  );
}

import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import PageTitle from "../components/common/PageTitle.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import ActiveGameGuard from "../components/games/ActiveGameGuard.js";
import PlayerRow from "../components/players/PlayerRow.js";
import { getTransferCandidateIds } from "../functions/domain/roster.js";
import { useOrganiserActions } from "../hooks/useOrganiserActions.js";
import { useCachedPlayer } from "../hooks/usePlayers.js";

export default function TransferGameScreen({ route }) {
  return (
    <ActiveGameGuard gameId={route.params.gameId}>
      {(game) => <CandidateList game={game} />}
    </ActiveGameGuard>
  );
}

function CandidateList({ game }) {
  const { confirmTransfer } = useOrganiserActions(game);
  const candidateIds = getTransferCandidateIds(game);
  return (
    <Screen>
      <ScreenHeader title="Hand over" />
      <ScrollContent>
        <PageTitle
          title="Who takes over?"
          subtitle="Once someone else organises the game, you can leave it."
        />
        {candidateIds.map((userId) => (
          <CandidateRow key={userId} userId={userId} onChoose={confirmTransfer} />
        ))}
        {candidateIds.length === 0 && (
          <EmptyState
            icon="people-outline"
            title="Nobody else has joined"
            message="Share the game's link first, or cancel it."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function CandidateRow({ userId, onChoose }) {
  const player = useCachedPlayer(userId);
  const button = (
    <Button
      label="Choose"
      aria-label={`Choose ${player.displayName}`}
      variant="secondary"
      isCompact
      onPress={() => onChoose(player)}
    />
  );
  return <PlayerRow player={player} action={button} />;
}

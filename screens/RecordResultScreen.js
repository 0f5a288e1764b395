import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../components/common/Button.js";
import Card from "../components/common/Card.js";
import CheckMark from "../components/common/CheckMark.js";
import { showConfirmation } from "../components/common/ConfirmationDialog.js";
import EmptyState from "../components/common/EmptyState.js";
import IconDisc from "../components/common/IconDisc.js";
import ListRow from "../components/common/ListRow.js";
import PageTitle from "../components/common/PageTitle.js";
import PendingState from "../components/common/PendingState.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import ActiveGameGuard from "../components/games/ActiveGameGuard.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { isGameCounted } from "../functions/domain/outcomes.js";
import { NO_SHOW_PENALTY, WINNERS } from "../functions/domain/rating.js";
import { formatList } from "../functions/domain/textFormat.js";
import { useAction } from "../hooks/useAction.js";
import { useNoShows } from "../hooks/useNoShows.js";
import { useTeamMembers } from "../hooks/useTeamMembers.js";
import { colors, teamColorNames } from "../styles/theme.js";
import { formatWinner } from "../utils/gameLabels.js";

export default function RecordResultScreen({ route }) {
  return (
    <ActiveGameGuard gameId={route.params.gameId}>
      {(game) => (game.teams ? <ResultForm game={game} /> : <UnlockedTeamsNotice game={game} />)}
    </ActiveGameGuard>
  );
}

/** Teams unlock under the organiser when a member deletes their account. */
function UnlockedTeamsNotice({ game }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Record result" />
      <EmptyState
        icon="lock-open-outline"
        color="warning"
        title="The teams were unlocked"
        message="Lock them again to record the result."
      >
        <Button
          label="Form teams"
          icon="people"
          isCompact
          onPress={() => navigation.popTo("FormTeams", { gameId: game.id })}
        />
      </EmptyState>
    </Screen>
  );
}

function ResultForm({ game }) {
  const navigation = useNavigation();
  const { gameService } = useServices();
  const [winner, setWinner] = useState(null);
  const noShows = useNoShows(game);
  const recordAction = useAction(async () => {
    await gameService.recordResult(game.id, winner);
    navigation.popTo("GameDetail", { gameId: game.id });
  });

  function confirmResult() {
    showConfirmation({
      icon: "trophy-outline",
      title: `${formatWinner(winner)}?`,
      message: describeConsequences(game, noShows.data),
      cancelLabel: "Go back",
      confirmLabel: "Confirm",
      onConfirm: recordAction.run,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Record result" />
      <ScrollContent>
        <PageTitle title="Who won?" subtitle="This finishes the game and opens respect." />
        {noShows.data ? (
          WINNERS.map((option) => (
            <WinnerOption
              key={option}
              game={game}
              winner={option}
              isSelected={option === winner}
              onPress={() => setWinner(option)}
            />
          ))
        ) : (
          <PendingState resource={noShows} />
        )}
      </ScrollContent>
      <SubmitBar
        label="Save result"
        action={recordAction}
        onPress={confirmResult}
        isDisabled={!winner || !noShows.data}
        hint={!winner && "Pick the winner or a draw."}
        offlineHint="Reconnect to record the result."
      />
    </Screen>
  );
}

function WinnerOption({ game, winner, isSelected, onPress }) {
  const isDraw = winner === "draw";
  const members = useTeamMembers(isDraw ? [] : game.teams[winner], game.guests);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && { borderColor: colors.accent }}
    >
      <ListRow
        leading={
          <IconDisc
            icon={isDraw ? "swap-horizontal" : "trophy"}
            color={isDraw ? "secondary" : teamColorNames[winner]}
            size={44}
          />
        }
        title={isDraw ? "Draw" : `Team ${winner}`}
        subtitle={formatList(members.map((member) => member.displayName))}
        trailing={<CheckMark isChecked={isSelected} />}
      />
    </Card>
  );
}

function describeConsequences(game, noShows) {
  if (!isGameCounted(game)) {
    return "A team has only guests, so no ratings change. This can't be undone.";
  }
  const names = formatList(noShows.map((player) => player.displayName));
  const noShowSentence =
    noShows.length > 0 ? ` ${names} didn't show up and will lose ${NO_SHOW_PENALTY} rating.` : "";
  return `Ratings update for both teams.${noShowSentence} This can't be undone.`;
}

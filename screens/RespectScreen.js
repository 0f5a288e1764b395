import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Banner from "../components/common/Banner.js";
import Card from "../components/common/Card.js";
import ChipGroup from "../components/common/ChipGroup.js";
import PageTitle from "../components/common/PageTitle.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import Tag from "../components/common/Tag.js";
import PlayerCheckbox from "../components/players/PlayerCheckbox.js";
import { useClock } from "../contexts/ClockContext.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { MAX_RESPECTS_PER_GAME } from "../functions/domain/limits.js";
import {
  getRespectDeadlineMs,
  getRespectRecipientIds,
  isRespectWindowOpen,
  RESPECT_TAGS,
} from "../functions/domain/respect.js";
import { getTeamName } from "../functions/domain/teams.js";
import { formatDuration } from "../functions/domain/timeText.js";
import { useAction } from "../hooks/useAction.js";
import { useCachedCourt } from "../hooks/useCourts.js";
import { useLiveGame, useOwnParticipation } from "../hooks/useGames.js";
import { colors, spacing } from "../styles/theme.js";
import { showSuccess } from "../utils/flashMessages.js";

export default function RespectScreen({ route }) {
  const game = useLiveGame(route.params.gameId);
  const participation = useOwnParticipation(route.params.gameId);
  const pendingResource = [game, participation].find((resource) => !resource.data);
  if (pendingResource) return <PlaceholderScreen resource={pendingResource} subject="Game" />;
  return <RespectForm game={game.data} participation={participation.data} />;
}

function RespectForm({ game, participation: { userId, team, respectedIds } }) {
  const navigation = useNavigation();
  const { gameService } = useServices();
  const { currentTimeMs } = useClock();
  const court = useCachedCourt(game.courtId);
  const [respects, setRespects] = useState([]);
  const usedCount = new Set([...respectedIds, ...respects.map((respect) => respect.toUserId)]).size;
  const isAtLimit = usedCount >= MAX_RESPECTS_PER_GAME;
  const isOpen = isRespectWindowOpen(game, currentTimeMs);
  const remainingTime = formatDuration(getRespectDeadlineMs(game) - currentTimeMs);

  const submitAction = useAction(async () => {
    await gameService.giveRespect(game.id, respects);
    navigation.popTo("GameDetail", { gameId: game.id });
    showSuccess("Respect given");
  });

  function replaceRespect(toUserId, respect) {
    const otherRespects = respects.filter((other) => other.toUserId !== toUserId);
    setRespects(respect ? [...otherRespects, respect] : otherRespects);
  }

  return (
    <Screen>
      <ScreenHeader title="Respect">
        <Tag label={`${usedCount} of ${MAX_RESPECTS_PER_GAME}`} />
      </ScreenHeader>
      <ScrollContent>
        <PageTitle
          title="Who earned it?"
          subtitle={isOpen ? `${court.name} · open for another ${remainingTime}` : court.name}
        />
        {!isOpen && (
          <Banner isWarning icon="time" message="Respect is open for 48 hours after a game." />
        )}
        {getRespectRecipientIds(game, userId).map((toUserId) => {
          const teamName = getTeamName(game.teams, toUserId);
          return (
            <RecipientCard
              key={toUserId}
              toUserId={toUserId}
              teamLabel={teamName === team ? "Your team" : `Team ${teamName}`}
              respect={respects.find((respect) => respect.toUserId === toUserId)}
              isGiven={respectedIds.includes(toUserId)}
              canSelect={isOpen && !isAtLimit}
              onChange={(respect) => replaceRespect(toUserId, respect)}
            />
          );
        })}
      </ScrollContent>
      <SubmitBar
        label="Give respect"
        icon="ribbon"
        action={submitAction}
        isDisabled={!isOpen || respects.length === 0}
        hint={
          isAtLimit
            ? `That's all ${MAX_RESPECTS_PER_GAME} for this game.`
            : `Pick up to ${MAX_RESPECTS_PER_GAME} players.`
        }
        offlineHint="Reconnect to give respect."
      />
    </Screen>
  );
}

function RecipientCard({ toUserId, teamLabel, respect, isGiven, canSelect, onChange }) {
  return (
    <Card style={[styles.card, respect && styles.selectedCard]}>
      <PlayerCheckbox
        userId={toUserId}
        subtitle={isGiven ? "Respect given" : teamLabel}
        isChecked={isGiven || Boolean(respect)}
        isDisabled={isGiven || (!respect && !canSelect)}
        onChange={(isChecked) => onChange(isChecked ? { toUserId, tag: null } : null)}
      />
      {respect && (
        <ChipGroup
          label="Tag"
          isOptional
          options={RESPECT_TAGS}
          value={respect.tag}
          onChange={(tag) => onChange({ toUserId, tag })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.gap },
  selectedCard: { borderColor: colors.accent },
});

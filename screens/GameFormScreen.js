import { useState } from "react";
import Banner from "../components/common/Banner.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import TextField from "../components/common/TextField.js";
import CourtField from "../components/games/CourtField.js";
import FormatFields from "../components/games/FormatFields.js";
import StartField from "../components/games/StartField.js";
import { parseNote } from "../functions/domain/gameSettings.js";
import { MAX_NOTE_LENGTH } from "../functions/domain/limits.js";
import { useLiveCourt, useLoadedCourts } from "../hooks/useCourts.js";
import { useGameForm } from "../hooks/useGameForm.js";
import { useLiveGame } from "../hooks/useGames.js";
import { useMapOrigin } from "../hooks/useMapView.js";
import { CITY_SPAN, createRegion, isInRegion } from "../utils/regions.js";

export default function GameFormScreen({ route }) {
  const { gameId, courtId } = route.params ?? {};
  const game = useLiveGame(gameId);
  const nearestCourtId = useNearestCourtId();
  if (gameId && !game.data) return <PlaceholderScreen resource={game} subject="Game" />;
  return <GameForm game={game.data} courtId={courtId ?? game.data?.courtId ?? nearestCourtId} />;
}

/** Returns the nearest court in the same city when the screen opened, if there was one. */
function useNearestCourtId() {
  const origin = useMapOrigin();
  const [court] = useLoadedCourts(origin);
  const [courtId] = useState(
    court && isInRegion(court, createRegion(origin, 2 * CITY_SPAN)) ? court.id : null,
  );
  return courtId;
}

function GameForm({ game, courtId }) {
  const courtResource = useLiveCourt(courtId);
  const court = courtResource.data;
  const { control, timeZone, saveAction } = useGameForm({ game, court });
  // The start is picked in the court's time zone, so the fields wait for a chosen court to load.
  if (courtId && court === undefined) {
    return <PlaceholderScreen resource={courtResource} subject="Court" />;
  }

  return (
    <Screen>
      <ScreenHeader title={game ? "Edit game" : "New game"} />
      <ScrollContent>
        {game?.teams && (
          <Banner icon="lock-open" message="A new time, court or format unlocks the teams." />
        )}
        <CourtField court={court} />
        <StartField control={control} timeZone={timeZone} />
        <FormatFields control={control} joinedCount={game?.playerIds.length ?? 1} />
        <TextField
          control={control}
          name="note"
          parseValue={parseNote}
          label="Note (optional)"
          placeholder="Rules, level, who brings the ball"
          lengthLimit={MAX_NOTE_LENGTH}
          multiline
        />
      </ScrollContent>
      <SubmitBar
        label={game ? "Save changes" : "Create game"}
        action={saveAction}
        isDisabled={!court}
        hint={!court && "Choose a court first."}
        offlineHint="Reconnect to save the game."
      />
    </Screen>
  );
}

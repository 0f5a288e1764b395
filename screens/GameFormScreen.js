import { useState } from "react";
import AppText from "../components/common/AppText.js";
import Banner from "../components/common/Banner.js";
import Field from "../components/common/Field.js";
import ListCard from "../components/common/ListCard.js";
import ListRow from "../components/common/ListRow.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import TextField from "../components/common/TextField.js";
import CourtRow from "../components/courts/CourtRow.js";
import FormatFields from "../components/games/FormatFields.js";
import StartField from "../components/games/StartField.js";
import { parseNote } from "../functions/domain/gameSettings.js";
import { MAX_NOTE_LENGTH } from "../functions/domain/limits.js";
import { useCachedCourts, useLoadedCourts } from "../hooks/useCourts.js";
import { useGameForm } from "../hooks/useGameForm.js";
import { useLiveGame } from "../hooks/useGames.js";
import { useMapOrigin } from "../hooks/useMapView.js";
import { CITY_SPAN, createRegion, isInRegion } from "../utils/regions.js";

export default function GameFormScreen({ navigation, route }) {
  const { gameId, courtId } = route.params ?? {};
  const game = useLiveGame(gameId);
  const nearestCourtId = useNearestCourtId();
  const [court] = useCachedCourts([courtId ?? game.data?.courtId ?? nearestCourtId]);
  if (gameId && !game.data) return <PlaceholderScreen resource={game} subject="Game" />;
  return (
    <GameForm
      game={game.data}
      court={court}
      onChangeCourt={() => navigation.navigate("CourtPicker")}
    />
  );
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

function GameForm({ game, court, onChangeCourt }) {
  const { control, timeZone, save } = useGameForm({ game, court });
  return (
    <Screen>
      <ScreenHeader title={game ? "Edit game" : "New game"} />
      <ScrollContent>
        {game?.teams && (
          <Banner icon="lock-open" message="A new time, court or format unlocks the teams." />
        )}
        <Field label="Court">
          <ListCard>
            {court ? (
              <CourtRow
                court={court}
                trailing={
                  <AppText variant="label" color="link">
                    Change
                  </AppText>
                }
                onPress={onChangeCourt}
              />
            ) : (
              <ListRow icon="location-outline" title="Choose a court" onPress={onChangeCourt} />
            )}
          </ListCard>
        </Field>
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
        action={save}
        isDisabled={!court}
        hint={!court && "Choose a court first."}
        offlineHint="Reconnect to save the game."
      />
    </Screen>
  );
}

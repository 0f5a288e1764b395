import { useClock } from "../../contexts/ClockContext.js";
import { isGameDayOpen } from "../../functions/domain/gameStatus.js";
import { getEndedMessage } from "../../functions/domain/gameText.js";
import { useCheckInButton } from "../../hooks/useRosterActions.js";
import { useUserId } from "../../stores/sessionStore.js";
import Banner from "../common/Banner.js";

/** The one thing that the player most needs to know about the game now, if any. */
export default function GameNotice({ game }) {
  const userId = useUserId();
  const { currentTimeMs } = useClock();
  const checkInProps = useCheckInButton(game);
  const isCheckedIn = game.checkedInIds.includes(userId);

  if (game.status === "cancelled") {
    return <Banner isWarning icon="close-circle" message={getEndedMessage(game.status)} />;
  }
  if (!isGameDayOpen(game, currentTimeMs) || game.teams) return null;
  if (game.organiserId === userId) {
    return (
      <Banner
        icon="people"
        message="Form teams so that this game counts for ranks and respect."
        actionLabel={!isCheckedIn && !checkInProps.isPending && checkInProps.label}
        onAction={checkInProps.onPress}
      />
    );
  }
  return (
    isCheckedIn && (
      <Banner icon="checkmark-circle" message="You're checked in. Teams will show here." />
    )
  );
}

import { useClock } from "../../contexts/ClockContext.js";
import { useServices } from "../../contexts/DependenciesContext.js";
import { formatSpots, getEndedMessage } from "../../functions/domain/gameText.js";
import { formatStartDateTime } from "../../functions/domain/timeText.js";
import { useRequest } from "../../hooks/useRequest.js";
import { getErrorMessage, isRetryableError } from "../../utils/errorMessages.js";
import AppText from "../common/AppText.js";
import Banner from "../common/Banner.js";
import Card from "../common/Card.js";
import PendingState from "../common/PendingState.js";
import SectionHeader from "../common/SectionHeader.js";
import CourtRow from "../courts/CourtRow.js";
import SpotsBar from "./SpotsBar.js";

/** What a signed-out visitor sees of the game whose link they opened. */
export default function GamePreviewCard({ shareCode }) {
  const clock = useClock();
  const request = useRequest(useServices().gameService.getGamePreview, shareCode);
  const { data: preview, error } = request;
  if (error && !isRetryableError(error)) {
    return <Banner isWarning icon="search" message={getErrorMessage(error)} />;
  }
  if (!preview) return <PendingState resource={request} skeleton={[200]} />;

  const start = { startAtMs: Date.parse(preview.startAt), timeZone: preview.timeZone };
  const endedMessage = getEndedMessage(preview.status);
  return (
    <Card>
      <AppText variant="title" role="heading">
        {formatStartDateTime(start, clock)}
      </AppText>
      <CourtRow court={preview.court} />
      {endedMessage ? (
        <Banner isWarning icon="close-circle" message={endedMessage} />
      ) : (
        <>
          <SectionHeader
            variant="subheading"
            title={preview.format}
            detail={formatSpots(preview)}
          />
          <SpotsBar joinedCount={preview.joinedCount} capacity={preview.capacity} />
          {preview.note && <AppText>{preview.note}</AppText>}
          <AppText variant="label" color="link">
            Sign in to join this game.
          </AppText>
        </>
      )}
    </Card>
  );
}

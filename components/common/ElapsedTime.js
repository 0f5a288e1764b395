import { useClock } from "../../contexts/ClockContext.js";
import { formatDuration } from "../../functions/domain/timeText.js";
import AppText from "./AppText.js";

export default function ElapsedTime({ sinceMs }) {
  const duration = formatDuration(useClock().currentTimeMs - sinceMs);
  return (
    <AppText isInFixedArea variant="caption" aria-label={`${duration} ago`}>
      {duration}
    </AppText>
  );
}

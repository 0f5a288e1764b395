import { useClock } from "../../contexts/ClockContext.js";
import { formatDuration } from "../../functions/domain/timeText.js";
import { MAX_FIXED_TEXT_SCALE } from "../../styles/theme.js";
import AppText from "./AppText.js";

export default function ElapsedTime({ sinceMs }) {
  const duration = formatDuration(useClock().currentTimeMs - sinceMs);
  return (
    <AppText
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      variant="caption"
      aria-label={`${duration} ago`}
    >
      {duration}
    </AppText>
  );
}

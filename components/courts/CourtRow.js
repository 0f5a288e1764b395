import { useDistanceText } from "../../hooks/useCourts.js";
import { listCourtFacts } from "../../utils/courtText.js";
import { joinDetails } from "../../utils/labels.js";
import ListRow from "../common/ListRow.js";
import { CourtThumbnail } from "./CourtImage.js";

export default function CourtRow({ court, ...rowProps }) {
  const subtitle = joinDetails(court.address ?? listCourtFacts(court)[0], useDistanceText(court));
  return (
    <ListRow
      leading={<CourtThumbnail court={court} />}
      title={court.name}
      isPlaceholder={court.isPlaceholder}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}

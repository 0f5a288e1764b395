import { isGameCounted } from "../../functions/domain/outcomes.js";
import { POINTS_PER_GAME } from "../../functions/domain/ranks.js";
import { useOwnParticipation } from "../../hooks/useGames.js";
import { teamColorNames } from "../../styles/theme.js";
import { formatWinner, getOutcomeTag } from "../../utils/gameLabels.js";
import { formatSignedNumber } from "../../utils/labels.js";
import Card from "../common/Card.js";
import IconDisc from "../common/IconDisc.js";
import ListRow from "../common/ListRow.js";
import Tag from "../common/Tag.js";

/** A finished game's result, and what it earned the player. */
export default function ResultCard({ game }) {
  const { data } = useOwnParticipation(game.id);
  const participation = data?.endedAtMs ? data : null;
  return (
    <Card>
      <ListRow
        leading={
          <IconDisc
            icon={game.winner ? "trophy" : "flag"}
            color={teamColorNames[game.winner] ?? "secondary"}
            size={44}
          />
        }
        title={game.winner ? formatWinner(game.winner) : "No result recorded"}
        subtitle={participation && formatPointChanges(game, participation)}
        trailing={participation && game.winner && <Tag {...getOutcomeTag(game, participation)} />}
      />
    </Card>
  );
}

function formatPointChanges(game, { state, ratingChange }) {
  const lines = [
    ratingChange ? `Your rating ${formatSignedNumber(ratingChange)}` : "Your rating is unchanged",
    state === "present" && isGameCounted(game) && `${POINTS_PER_GAME} rank points for playing`,
  ];
  return lines.filter(Boolean).join("\n");
}

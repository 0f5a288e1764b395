import { getNoteAuthorId } from "../../functions/domain/gameSettings.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { layout } from "../../styles/layout.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import NameText from "../common/NameText.js";

export default function NoteCard({ game }) {
  const author = useCachedPlayer(getNoteAuthorId(game));
  return (
    <Card style={layout.tightColumn}>
      <NameText isPlaceholder={author.isPlaceholder} variant="caption">
        Note from {author.displayName}
      </NameText>
      <AppText selectable>{game.note}</AppText>
    </Card>
  );
}

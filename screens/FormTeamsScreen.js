import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import Tag from "../components/common/Tag.js";
import ActiveGameGuard from "../components/games/ActiveGameGuard.js";
import AttendanceStep from "../components/teams/AttendanceStep.js";
import LockedStep from "../components/teams/LockedStep.js";
import ReviewStep from "../components/teams/ReviewStep.js";
import { useTeamDraft } from "../hooks/useTeamDraft.js";

export default function FormTeamsScreen({ route }) {
  return (
    <ActiveGameGuard gameId={route.params.gameId}>
      {(game) => <TeamSteps game={game} />}
    </ActiveGameGuard>
  );
}

function TeamSteps({ game }) {
  const draft = useTeamDraft(game);
  return (
    <Screen>
      <ScreenHeader title="Form teams">
        <Tag label={`${draft.presentIds.length} present`} />
      </ScreenHeader>
      {game.teams && <LockedStep game={game} draft={draft} />}
      {!game.teams && draft.teams && <ReviewStep draft={draft} />}
      {!game.teams && !draft.teams && <AttendanceStep game={game} draft={draft} />}
    </Screen>
  );
}

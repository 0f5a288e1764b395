import { getTeamName } from "../../functions/domain/teams.js";
import { useTeamMembers } from "../../hooks/useTeamMembers.js";
import { useUserId } from "../../stores/sessionStore.js";
import PlayerLink from "../players/PlayerLink.js";
import MemberTile from "./MemberTile.js";
import TeamLayout from "./TeamLayout.js";

export default function LockedTeams({ game }) {
  const userId = useUserId();
  const ownTeamName = getTeamName(game.teams, userId);

  function getTeamDetail(teamName) {
    if (teamName === game.winner) return "Winner";
    return teamName === ownTeamName ? "Yours" : null;
  }

  return (
    <TeamLayout
      teams={game.teams}
      getTeamDetail={getTeamDetail}
      renderMember={(id) => <LockedMember id={id} guests={game.guests} isSelf={id === userId} />}
    />
  );
}

function LockedMember({ id, guests, isSelf }) {
  const [member] = useTeamMembers([id], guests);
  if (member.isGuest) return <MemberTile member={member} caption="Guest" />;
  return (
    <PlayerLink player={member}>
      <MemberTile member={member} caption={isSelf ? "You" : member.rank} isHighlighted={isSelf} />
    </PlayerLink>
  );
}

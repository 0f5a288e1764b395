import { useNavigation } from "@react-navigation/native";
import { usePlayerActivities } from "../../hooks/useActivities.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useCachedGames } from "../../hooks/useGames.js";
import ElapsedTime from "../common/ElapsedTime.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import PendingState from "../common/PendingState.js";
import SectionHeader from "../common/SectionHeader.js";
import RankBadge from "./RankBadge.js";

const MAX_ACTIVITY_COUNT = 5;

export default function RecentActivity({ userId }) {
  const activities = usePlayerActivities(userId);
  return (
    <>
      <SectionHeader title="Recent activity" />
      {!activities.data && <PendingState resource={activities} />}
      <ListCard>
        {activities.data
          ?.slice(0, MAX_ACTIVITY_COUNT)
          .map((activity) =>
            activity.type === "rank_up" ? (
              <RankUpRow key={activity.id} activity={activity} />
            ) : (
              <GameActivityRow key={activity.id} activity={activity} />
            ),
          )}
        {activities.data?.length === 0 && (
          <ListRow
            icon="basketball-outline"
            title="Nothing yet"
            subtitle="Games and rank-ups will show here."
          />
        )}
      </ListCard>
    </>
  );
}

function RankUpRow({ activity }) {
  return (
    <ListRow
      leading={<RankBadge rank={activity.refId} size={22} />}
      title={`Ranked up to ${activity.refId}`}
      trailing={<ElapsedTime sinceMs={activity.createdAtMs} />}
    />
  );
}

function GameActivityRow({ activity }) {
  const navigation = useNavigation();
  const [game] = useCachedGames([activity.refId]);
  const court = useCachedCourt(game?.courtId);
  return (
    <ListRow
      icon="basketball-outline"
      title={`${activity.type === "game_created" ? "Created" : "Joined"} a ${game?.format ?? "game"}`}
      subtitle={!court.isPlaceholder && court.name}
      trailing={<ElapsedTime sinceMs={activity.createdAtMs} />}
      onPress={() => navigation.navigate("GameDetail", { gameId: activity.refId })}
    />
  );
}

import AppText from "../components/common/AppText.js";
import ListCard from "../components/common/ListCard.js";
import ListRow from "../components/common/ListRow.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SectionHeader from "../components/common/SectionHeader.js";
import Tag from "../components/common/Tag.js";
import RankBadge from "../components/players/RankBadge.js";
import { POINTS_PER_GAME, POINTS_PER_RESPECT, RANK_TIERS } from "../functions/domain/ranks.js";
import { BASE_RATING, NO_SHOW_PENALTY } from "../functions/domain/rating.js";
import { useOwnProfile } from "../hooks/usePlayers.js";
import { formatRankCounts } from "../utils/labels.js";

export default function RanksScreen() {
  const profile = useOwnProfile();
  return (
    <Screen>
      <ScreenHeader title="How ranks work" />
      <ScrollContent>
        <ListCard>
          {RANK_TIERS.map(({ rank, minPoints, minGames, minRespects }) => (
            <ListRow
              key={rank}
              leading={<RankBadge rank={rank} size={38} />}
              title={rank}
              subtitle={
                formatRankCounts({ points: minPoints, games: minGames, respects: minRespects }) ||
                "Where everyone starts"
              }
              trailing={rank === profile.rank && <Tag label="You" />}
            />
          ))}
        </ListCard>
        <SectionHeader title="Earning points" />
        <ListCard>
          <ListRow
            icon="trending-up"
            title="Win"
            subtitle={`Each rating point above ${BASE_RATING} counts. Beating a stronger team earns more; losing takes some away.`}
          />
          <ListRow
            icon="ribbon-outline"
            title="Earn respect"
            subtitle={`${POINTS_PER_RESPECT} points each time a player gives you respect.`}
          />
          <ListRow
            icon="basketball-outline"
            title="Show up"
            subtitle={`${POINTS_PER_GAME} points for every game. A no-show costs ${NO_SHOW_PENALTY}.`}
          />
        </ListCard>
        <AppText variant="caption">
          Your rank updates when a game finishes or respect arrives. It never drops more than one
          tier a month.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

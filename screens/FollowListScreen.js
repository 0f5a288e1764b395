import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import { CachedPlayerRow } from "../components/players/PlayerRow.js";
import { useFollowList } from "../hooks/useFollows.js";

const CONTENT_BY_RELATION = {
  followers: { title: "Followers", emptyTitle: "No followers yet", idField: "followerId" },
  following: { title: "Following", emptyTitle: "Not following anyone yet", idField: "followeeId" },
};

export default function FollowListScreen({ navigation, route }) {
  const { userId, relation } = route.params;
  const { title, emptyTitle, idField } = CONTENT_BY_RELATION[relation];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ResourceList
        resource={useFollowList(userId, relation)}
        renderItem={(follow) => <CachedPlayerRow userId={follow[idField]} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={emptyTitle}
            message="Following a player puts their games in your feed."
          >
            <Button
              label="Find players"
              icon="search"
              isCompact
              onPress={() => navigation.navigate("PlayerSearch")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

import { useState } from "react";
import EmptyState from "../components/common/EmptyState.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import SearchField from "../components/common/SearchField.js";
import PlayerRow from "../components/players/PlayerRow.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { isActivePlayer } from "../functions/domain/profile.js";
import { useBlockedIds } from "../hooks/useBlocks.js";
import { useSearchRequest } from "../hooks/useRequest.js";
import { layout } from "../styles/layout.js";

export default function PlayerSearchScreen() {
  const [searchText, setSearchText] = useState("");
  const blockedIds = useBlockedIds();
  const search = useSearchRequest(useServices().playerService.searchPlayers, searchText);
  const players = search.data?.filter(
    (player) => isActivePlayer(player) && !blockedIds.includes(player.id),
  );

  return (
    <Screen>
      <ScreenHeader title="Find players" />
      <SearchField
        label="Player name"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
        style={layout.listSection}
      />
      {searchText.trim() ? (
        <ResourceList
          resource={{ ...search, data: players }}
          renderItem={(player) => <PlayerRow player={player} />}
          emptyState={
            <EmptyState
              icon="search-outline"
              title="No players found"
              message="Check how their name starts, or find them in a game's roster."
            />
          }
        />
      ) : (
        <EmptyState
          icon="people-outline"
          title="Who do you play with?"
          message="Type the start of their name."
        />
      )}
    </Screen>
  );
}

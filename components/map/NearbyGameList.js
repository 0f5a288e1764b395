import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { FORMATS } from "../../functions/domain/gameSettings.js";
import { layout } from "../../styles/layout.js";
import { spacing } from "../../styles/theme.js";
import { DAY_FILTERS, filterGames, NO_FILTERS } from "../../utils/gameFilters.js";
import Button from "../common/Button.js";
import Chip from "../common/Chip.js";
import ChipGroup from "../common/ChipGroup.js";
import EmptyState from "../common/EmptyState.js";
import ResourceList from "../common/ResourceList.js";
import { CARD_SKELETON } from "../common/Skeleton.js";
import GameCard from "../games/GameCard.js";
import NewGameButton from "../games/NewGameButton.js";

export default function NearbyGameList({ mapContent, onShowMap }) {
  const { currentTimeMs } = useClock();
  const [filters, setFilters] = useState(NO_FILTERS);
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const { games, hasLoaded, error, retry } = mapContent;
  const data =
    (hasLoaded && !error) || games.length > 0
      ? filterGames(games, filters, currentTimeMs)
      : undefined;

  return (
    <ResourceList
      resource={{ data, error, retry }}
      skeleton={CARD_SKELETON}
      renderItem={(game) => <GameCard game={game} />}
      emptyState={
        <NoGamesState
          mapContent={mapContent}
          onShowMap={onShowMap}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      }
      header={
        <View style={styles.filters}>
          <ChipGroup
            label="Day"
            isOptional
            options={DAY_FILTERS}
            value={filters.day}
            onChange={(day) => updateFilters({ day })}
          />
          <View style={layout.wrapRow}>
            <View style={layout.grow}>
              <ChipGroup
                label="Format"
                isOptional
                options={FORMATS}
                value={filters.format}
                onChange={(format) => updateFilters({ format })}
              />
            </View>
            <Chip
              role="checkbox"
              label="Open spots"
              isSelected={filters.hasOpenSpots}
              onPress={() => updateFilters({ hasOpenSpots: !filters.hasOpenSpots })}
              style={layout.gutters}
            />
          </View>
        </View>
      }
    />
  );
}

function NoGamesState({ mapContent, onShowMap, onClearFilters }) {
  if (mapContent.summaries) {
    return (
      <EmptyState
        icon="search-outline"
        title="Zoom in to see games"
        message="The map covers too many courts to list their games."
      >
        <Button label="Show map" isCompact onPress={onShowMap} />
      </EmptyState>
    );
  }
  if (mapContent.games.length > 0) {
    return (
      <EmptyState icon="filter" title="No games match" message="Try another day or format.">
        <Button label="Clear filters" isCompact onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="Start the first game" message="Nothing is planned in this part of the map.">
      <NewGameButton />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: 1,
    paddingBottom: spacing.gap,
  },
});

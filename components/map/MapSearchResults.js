import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { getUniqueItems } from "../../functions/domain/lists.js";
import { useMapSearch } from "../../hooks/useMapSearch.js";
import { useIsOnline } from "../../stores/sessionStore.js";
import { colors, radii } from "../../styles/theme.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import CourtRow from "../courts/CourtRow.js";

export default function MapSearchResults({ text, onCitySelect, onClose }) {
  const navigation = useNavigation();
  const { shareCode, courts, cities } = useMapSearch(text);
  const isEmpty = !shareCode && courts.length === 0 && cities.data?.length === 0;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function handleCityPress(city) {
    onClose();
    onCitySelect(city);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
      <ListCard>
        {courts.map((court) => (
          <CourtRow
            key={court.id}
            icon="basketball-outline"
            court={court}
            onPress={() => openScreen("CourtDetail", { courtId: court.id })}
          />
        ))}
        {cities.data?.map((city) => (
          <ListRow
            key={`${city.name},${city.lat},${city.lng}`}
            icon="business-outline"
            title={city.name}
            subtitle={getUniqueItems([city.region, city.country].filter(Boolean)).join(", ")}
            onPress={() => handleCityPress(city)}
          />
        ))}
        {/* Last, because an eight-letter name such as Budapest also has the form of a code. */}
        {shareCode && (
          <ListRow
            icon="ticket-outline"
            title={`Open game ${shareCode}`}
            onPress={() => openScreen("GameLink", { shareCode })}
          />
        )}
        {!cities.data && <PendingCitiesRow cities={cities} />}
        {isEmpty && (
          <ListRow
            icon="search-outline"
            title="Nothing found"
            subtitle="Check the spelling, or try a larger city nearby."
          />
        )}
      </ListCard>
    </ScrollView>
  );
}

function PendingCitiesRow({ cities }) {
  if (!useIsOnline()) {
    return <ListRow icon="cloud-offline-outline" title="Reconnect to search cities" />;
  }
  if (cities.error) {
    return (
      <ListRow
        icon="refresh"
        title="Retry"
        subtitle="The city search didn't load."
        onPress={cities.retry}
      />
    );
  }
  return (
    <ListRow leading={<ActivityIndicator color={colors.accent} />} title="Searching cities…" />
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 0, borderRadius: radii.card },
});

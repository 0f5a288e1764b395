import { useState } from "react";
import BottomBar from "../components/common/BottomBar.js";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import ListCard from "../components/common/ListCard.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import SearchField from "../components/common/SearchField.js";
import CourtRow from "../components/courts/CourtRow.js";
import { useLoadedCourts } from "../hooks/useCourts.js";
import { useMapOrigin } from "../hooks/useMapView.js";
import { layout } from "../styles/layout.js";
import { filterCourtsByText } from "../utils/courtSearch.js";

export default function CourtPickerScreen({ navigation }) {
  const [searchText, setSearchText] = useState("");
  const courts = filterCourtsByText(useLoadedCourts(useMapOrigin()), searchText);

  return (
    <Screen>
      <ScreenHeader title="Choose a court" />
      <SearchField
        label="Court name or address"
        value={searchText}
        onChangeText={setSearchText}
        style={layout.listSection}
      />
      <ResourceList
        resource={{ data: courts }}
        renderItem={(court) => (
          <ListCard>
            <CourtRow
              court={court}
              onPress={() => navigation.popTo("GameForm", { courtId: court.id }, { merge: true })}
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            title="No court found"
            message="This list has the courts you've seen on the map. If yours is missing, add it."
          />
        }
      />
      <BottomBar>
        <Button
          label="Add court"
          icon="location"
          variant={courts.length > 0 ? "secondary" : "primary"}
          onPress={() => navigation.navigate("CourtForm", { isForGame: true })}
        />
      </BottomBar>
    </Screen>
  );
}

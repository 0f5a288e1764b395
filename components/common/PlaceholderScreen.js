import { useNavigation } from "@react-navigation/native";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";
import PendingState from "./PendingState.js";
import Screen from "./Screen.js";
import ScreenHeader from "./ScreenHeader.js";
import ScrollContent from "./ScrollContent.js";
import { DETAIL_SKELETON } from "./Skeleton.js";

const NOT_FOUND_MESSAGES = {
  Game: "Check the link or code, or ask the organiser to share it again.",
  Court: "It's no longer on the map.",
  Player: "They're no longer on Rimside.",
};

/** Stands in for a pushed screen until its document has loaded, or when there is none. */
export default function PlaceholderScreen({ resource, subject }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        {resource.data === null ? (
          <EmptyState
            icon="search-outline"
            title={`${subject} not found`}
            message={NOT_FOUND_MESSAGES[subject]}
          >
            <Button label="Go back" isCompact onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <PendingState resource={resource} skeleton={DETAIL_SKELETON} />
        )}
      </ScrollContent>
    </Screen>
  );
}

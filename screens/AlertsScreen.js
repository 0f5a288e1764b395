import EmptyState from "../components/common/EmptyState.js";
import ResourceList from "../components/common/ResourceList.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import FindGameButton from "../components/games/FindGameButton.js";
import AlertCard from "../components/players/AlertCard.js";
import { useNotificationList } from "../hooks/useNotifications.js";

export default function AlertsScreen() {
  const { list, isNew } = useNotificationList();
  return (
    <Screen>
      <TabHeader overline="Your games and followers" title="Alerts" />
      <ResourceList
        resource={list}
        renderItem={(notification) => (
          <AlertCard notification={notification} isNew={isNew(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No alerts yet"
            message="Join a game and we'll tell you about changes, open spots and when it starts."
          >
            <FindGameButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

import { useIsOnline } from "../../stores/sessionStore.js";
import { getErrorMessage } from "../../utils/errorMessages.js";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";
import Skeleton, { ROW_SKELETON } from "./Skeleton.js";

/** What a resource with no data yet shows: that it is offline, has failed or is loading. */
export default function PendingState({ resource, skeleton = ROW_SKELETON }) {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="warning"
        title="You're offline"
        message="This will load when you reconnect."
      />
    );
  }
  if (resource.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="dangerText"
        title="That didn't load"
        message={getErrorMessage(resource.error)}
      >
        <Button label="Retry" icon="refresh" isCompact onPress={resource.retry} />
      </EmptyState>
    );
  }
  return <Skeleton cardHeights={skeleton} />;
}

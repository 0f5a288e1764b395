import AppText from "../components/common/AppText.js";
import Backdrop from "../components/common/Backdrop.js";
import EmptyState from "../components/common/EmptyState.js";

/** Replaces the app in a build that lacks required environment variables. */
export default function MissingConfigurationScreen({ variableNames }) {
  return (
    <Backdrop>
      <EmptyState
        icon="construct-outline"
        color="warning"
        title="This build isn't configured"
        message="Set these environment variables and build again:"
      >
        {variableNames.map((name) => (
          <AppText key={name} variant="tag" selectable>
            {name}
          </AppText>
        ))}
      </EmptyState>
    </Backdrop>
  );
}

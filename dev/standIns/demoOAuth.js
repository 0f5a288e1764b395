import ListRow from "../../components/common/ListRow.js";
import { Sheet } from "../../components/common/OverlayPanels.js";
import SectionHeader from "../../components/common/SectionHeader.js";
import Avatar from "../../components/players/Avatar.js";
import { hideOverlay, showOverlay, useOverlayStore } from "../../stores/overlayStore.js";
import { DEMO_LOGINS, getDemoEmail } from "../demo/demoPlayers.js";
import { getOrigin } from "../localProject.js";

/** Replaces the provider's browser page with a list of demo players. The rest of sign-in is real. */
export function createDemoOAuth(host) {
  async function authorizeDemoPlayer() {
    const playerId = await chooseDemoPlayerId();
    if (!playerId) return null;
    const query = new URLSearchParams({ email: getDemoEmail(playerId) });
    const response = await fetch(`${getOrigin("identityProvider", host)}/grants?${query}`, {
      method: "POST",
    });
    return response.json();
  }

  return { authorizeWithGoogle: authorizeDemoPlayer, authorizeWithApple: authorizeDemoPlayer };
}

/** Resolves when the sheet closes, to null if nobody was chosen. */
function chooseDemoPlayerId() {
  let chosenId = null;

  function handleChoose(playerId) {
    chosenId = playerId;
    hideOverlay();
  }

  showOverlay(
    <Sheet>
      <SectionHeader title="Choose a demo player" />
      {DEMO_LOGINS.map((login) => (
        <ListRow
          key={login.id}
          leading={<Avatar player={login} size={40} />}
          title={login.displayName}
          subtitle={login.description}
          onPress={() => handleChoose(login.id)}
        />
      ))}
    </Sheet>,
  );
  return new Promise((resolve) => {
    const unsubscribe = useOverlayStore.subscribe(() => {
      unsubscribe();
      resolve(chosenId);
    });
  });
}

import BottomBar from "../components/common/BottomBar.js";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import PendingState from "../components/common/PendingState.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import { DETAIL_SKELETON } from "../components/common/Skeleton.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { useDeleteAccountConfirmation } from "../hooks/useAccountActions.js";
import { useExternalLinks } from "../hooks/useExternalLinks.js";

/** For a signed-in account that cannot use the app: loading, suspended or partly deleted. */
export default function AccountStatusScreen({ session }) {
  const { authService } = useServices();
  const { openContactMail } = useExternalLinks();
  const confirmDeletion = useDeleteAccountConfirmation();

  return (
    <Screen>
      <TabHeader title="Rimside" />
      <ScrollContent>
        {session.status === "loadingProfile" && (
          <PendingState resource={session} skeleton={DETAIL_SKELETON} />
        )}
        {session.status === "suspended" && (
          <EmptyState
            icon="ban-outline"
            color="dangerText"
            title="Account suspended"
            message="A moderator suspended it for breaking the terms. If that's a mistake, write to us."
          >
            <Button label="Contact us" isCompact onPress={openContactMail} />
            <Button label="Delete account" variant="link" onPress={confirmDeletion} />
          </EmptyState>
        )}
        {session.status === "deleted" && (
          <EmptyState
            icon="trash-outline"
            color="dangerText"
            title="This account is being deleted"
            message="If the deletion was interrupted, finish it to remove the rest of your data."
          >
            <Button label="Finish deleting" variant="danger" isCompact onPress={confirmDeletion} />
          </EmptyState>
        )}
      </ScrollContent>
      {(session.status !== "loadingProfile" || session.error) && (
        <BottomBar>
          <Button label="Sign out" variant="secondary" onPress={authService.signOut} />
        </BottomBar>
      )}
    </Screen>
  );
}

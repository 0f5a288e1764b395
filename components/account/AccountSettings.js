import { useNavigation } from "@react-navigation/native";
import { Switch } from "react-native";
import { useServices } from "../../contexts/DependenciesContext.js";
import { useDeleteAccountConfirmation, useSignOut } from "../../hooks/useAccountActions.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { useIsOnline } from "../../stores/sessionStore.js";
import { colors } from "../../styles/theme.js";
import { showConfirmation } from "../common/ConfirmationDialog.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import SectionHeader from "../common/SectionHeader.js";

export default function AccountSettings() {
  const navigation = useNavigation();
  const { authService } = useServices();
  const signOut = useSignOut();
  const confirmDeletion = useDeleteAccountConfirmation();

  function confirmSignOut() {
    showConfirmation({
      icon: "log-out-outline",
      title: "Sign out?",
      message: "You keep your games and your rank. The offline copy on this phone is cleared.",
      confirmLabel: "Sign out",
      onConfirm: signOut,
    });
  }

  return (
    <>
      <SectionHeader title="Settings" />
      <ListCard>
        <EmailAlertsRow />
        <ListRow
          icon="ban-outline"
          title="Blocked players"
          onPress={() => navigation.navigate("BlockedPlayers")}
        />
        <ListRow
          icon="information-circle-outline"
          title="About Rimside"
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          aria-label="Sign out"
          subtitle={authService.getEmail()}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListCard>
    </>
  );
}

function EmailAlertsRow() {
  const isOnline = useIsOnline();
  const [preferences, savePreferences] = usePreferences();
  return (
    <ListRow
      icon="mail-outline"
      title="E-mail alerts"
      subtitle={
        isOnline
          ? "Changes, cancellations, open spots, reminders and invitations"
          : "Reconnect to change this"
      }
      trailing={
        <Switch
          aria-label="E-mail alerts"
          value={preferences?.isEmailEnabled ?? true}
          disabled={!isOnline || !preferences}
          onValueChange={(isEmailEnabled) => savePreferences({ isEmailEnabled })}
          trackColor={{ false: colors.track, true: colors.primary }}
          thumbColor={colors.white}
        />
      }
    />
  );
}

import { StyleSheet, View } from "react-native";
import AppText from "../components/common/AppText.js";
import Button from "../components/common/Button.js";
import Logo from "../components/common/Logo.js";
import ScrollContent from "../components/common/ScrollContent.js";
import TopInset from "../components/common/TopInset.js";
import CourtBackground from "../components/courts/CourtBackground.js";
import GamePreviewCard from "../components/games/GamePreviewCard.js";
import { useProviderSignIn } from "../hooks/useAccountActions.js";
import { useExternalLinks } from "../hooks/useExternalLinks.js";
import { useSessionStore } from "../stores/sessionStore.js";
import { layout } from "../styles/layout.js";
import { colors, spacing } from "../styles/theme.js";

export default function SignInScreen({ navigation }) {
  const { googleAction, appleAction } = useProviderSignIn();
  const shareCode = useSessionStore((state) => state.pendingShareCode);

  return (
    <View style={styles.screen}>
      <ScrollContent header={<Cover />} style={styles.content}>
        {shareCode ? (
          <GamePreviewCard shareCode={shareCode} />
        ) : (
          <View style={[layout.tightColumn, styles.introduction]}>
            <AppText variant="display" role="heading">
              {"Know who's playing before you go."}
            </AppText>
            <AppText color="secondary">
              Find pickup games near you, get fair teams and earn your rank.
            </AppText>
          </View>
        )}
        <Button
          label="Continue with Apple"
          icon="logo-apple"
          variant="light"
          requiresNetwork
          isPending={appleAction.isPending}
          isDisabled={googleAction.isPending}
          onPress={appleAction.run}
        />
        <Button
          label="Continue with Google"
          icon="logo-google"
          variant="light"
          requiresNetwork
          isPending={googleAction.isPending}
          isDisabled={appleAction.isPending}
          onPress={googleAction.run}
        />
        <Button
          label="Continue with e-mail"
          icon="mail"
          onPress={() => navigation.navigate("EmailSignIn")}
        />
        <AppText variant="caption" style={styles.legalText}>
          By continuing you accept the <PageLink path="/terms" label="Terms" /> and{" "}
          <PageLink path="/privacy" label="Privacy Policy" />.
        </AppText>
      </ScrollContent>
    </View>
  );
}

function PageLink({ path, label }) {
  const { openWebPage } = useExternalLinks();
  return (
    <AppText
      role="link"
      variant="caption"
      color="link"
      onPress={() => openWebPage(path)}
      style={styles.link}
    >
      {label}
    </AppText>
  );
}

function Cover() {
  return (
    <View style={styles.cover}>
      <CourtBackground bottomOpacity={1} />
      <TopInset />
      <View style={[layout.tightRow, styles.brand]}>
        <Logo size={56} />
        <AppText variant="title">Rimside</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  cover: { flexGrow: 1, justifyContent: "space-between" },
  brand: { paddingHorizontal: 20, paddingVertical: spacing.gap },
  content: { flexGrow: 0, paddingHorizontal: 20 },
  legalText: { marginTop: spacing.small, textAlign: "center" },
  link: { textDecorationLine: "underline" },
  introduction: { marginBottom: spacing.gutter },
});

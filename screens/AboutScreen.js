import { View } from "react-native";
import AppText from "../components/common/AppText.js";
import ListCard from "../components/common/ListCard.js";
import ListRow from "../components/common/ListRow.js";
import Logo from "../components/common/Logo.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SectionHeader from "../components/common/SectionHeader.js";
import { useAdapters, useConfiguration } from "../contexts/DependenciesContext.js";
import { useExternalLinks } from "../hooks/useExternalLinks.js";
import { layout } from "../styles/layout.js";
import { DATA_CREDITS } from "../utils/dataCredits.js";

export default function AboutScreen() {
  const { device } = useAdapters();
  const { contactEmail } = useConfiguration();
  const { openContactMail, openUrl, openWebPage } = useExternalLinks();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollContent>
        <View style={[layout.center, layout.tightColumn]}>
          <Logo size={72} />
          <AppText variant="title">Rimside</AppText>
          <AppText color="secondary">Version {device.appVersion} · Free, with no ads</AppText>
        </View>
        <ListCard>
          <ListRow
            role="link"
            icon="mail-outline"
            title="Contact us"
            subtitle={contactEmail}
            onPress={openContactMail}
          />
          <ListRow
            role="link"
            icon="shield-checkmark-outline"
            title="Privacy Policy"
            onPress={() => openWebPage("/privacy")}
          />
          <ListRow
            role="link"
            icon="document-text-outline"
            title="Terms"
            onPress={() => openWebPage("/terms")}
          />
          <ListRow
            role="link"
            icon="trash-outline"
            title="Deleting your account"
            onPress={() => openWebPage("/delete-account")}
          />
        </ListCard>
        <SectionHeader title="Data credits" />
        <ListCard>
          {DATA_CREDITS.map(({ subject, attribution, url }) => (
            <ListRow
              key={url}
              role="link"
              title={subject}
              subtitle={attribution}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

import AccountSettings from "../components/account/AccountSettings.js";
import Button from "../components/common/Button.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import ProfileSummary from "../components/players/ProfileSummary.js";
import RankCard from "../components/players/RankCard.js";
import RecentActivity from "../components/players/RecentActivity.js";
import RespectCard from "../components/players/RespectCard.js";
import { useOwnProfile } from "../hooks/usePlayers.js";

export default function ProfileScreen({ navigation }) {
  const profile = useOwnProfile();
  return (
    <Screen>
      <TabHeader title="Profile">
        <Button
          label="Edit"
          aria-label="Edit profile"
          variant="accent"
          isCompact
          onPress={() => navigation.navigate("EditProfile")}
        />
      </TabHeader>
      <ScrollContent>
        <ProfileSummary player={profile} />
        <RankCard player={profile} />
        <RespectCard player={profile} />
        <RecentActivity userId={profile.id} />
        <AccountSettings />
      </ScrollContent>
    </Screen>
  );
}

import AccountSettings from "../components/account/AccountSettings.js";
import EditProfileButton from "../components/account/EditProfileButton.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import ProfileSummary from "../components/players/ProfileSummary.js";
import RankCard from "../components/players/RankCard.js";
import RecentActivity from "../components/players/RecentActivity.js";
import RespectCard from "../components/players/RespectCard.js";
import { useOwnProfile } from "../hooks/usePlayers.js";

export default function ProfileScreen() {
  const profile = useOwnProfile();
  return (
    <Screen>
      <TabHeader title="Profile">
        <EditProfileButton />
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

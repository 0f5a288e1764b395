import { useNavigation } from "@react-navigation/native";
import AccountSettings from "../components/account/AccountSettings.js";
import EditProfileButton from "../components/account/EditProfileButton.js";
import Banner from "../components/common/Banner.js";
import BottomBar from "../components/common/BottomBar.js";
import MenuButton from "../components/common/MenuButton.js";
import PlaceholderScreen from "../components/common/PlaceholderScreen.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import FollowButton from "../components/players/FollowButton.js";
import ProfileSummary from "../components/players/ProfileSummary.js";
import RankCard from "../components/players/RankCard.js";
import RecentActivity from "../components/players/RecentActivity.js";
import RespectCard from "../components/players/RespectCard.js";
import { isActivePlayer } from "../functions/domain/profile.js";
import { useBlock } from "../hooks/useBlocks.js";
import { useLivePlayer } from "../hooks/usePlayers.js";
import { useUserId } from "../stores/sessionStore.js";

export default function PlayerScreen({ route }) {
  const resource = useLivePlayer(route.params.userId);
  if (isActivePlayer(resource.data)) {
    return <PlayerProfile key={resource.data.id} player={resource.data} />;
  }
  return (
    <PlaceholderScreen resource={resource.data ? { data: null } : resource} subject="Player" />
  );
}

function PlayerProfile({ player }) {
  const navigation = useNavigation();
  const isSelf = player.id === useUserId();
  const { isBlocked, confirmBlock, unblockAction } = useBlock(player);
  const menuItems = [
    {
      icon: "flag-outline",
      title: "Report player",
      onPress: () => navigation.navigate("Report", { targetType: "player", targetId: player.id }),
    },
    !isBlocked && {
      icon: "ban-outline",
      title: "Block player",
      isDestructive: true,
      onPress: confirmBlock,
    },
  ];

  return (
    <Screen>
      <ScreenHeader>
        {isSelf ? <EditProfileButton /> : <MenuButton items={menuItems} />}
      </ScreenHeader>
      <ScrollContent>
        <ProfileSummary player={player} />
        {isBlocked ? (
          <Banner
            icon="ban"
            message="You blocked this player. Their games and activity are hidden."
          />
        ) : (
          <>
            <RankCard player={player} />
            <RespectCard player={player} />
            <RecentActivity userId={player.id} />
          </>
        )}
        {isSelf && <AccountSettings />}
      </ScrollContent>
      {isBlocked && <SubmitBar label="Unblock" variant="secondary" action={unblockAction} />}
      {!isSelf && !isBlocked && (
        <BottomBar offlineHint="Reconnect to follow or unfollow.">
          <FollowButton player={player} />
        </BottomBar>
      )}
    </Screen>
  );
}

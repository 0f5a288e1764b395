import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import Backdrop from "../components/common/Backdrop.js";
import { useConnection } from "../hooks/useConnection.js";
import { useIncomingLinks } from "../hooks/useGameLinks.js";
import { useSession } from "../hooks/useSession.js";
import AboutScreen from "../screens/AboutScreen.js";
import AccountStatusScreen from "../screens/AccountStatusScreen.js";
import BlockedPlayersScreen from "../screens/BlockedPlayersScreen.js";
import CodeEntryScreen from "../screens/CodeEntryScreen.js";
import CourtDetailScreen from "../screens/CourtDetailScreen.js";
import CourtFormScreen from "../screens/CourtFormScreen.js";
import CourtPickerScreen from "../screens/CourtPickerScreen.js";
import EditProfileScreen from "../screens/EditProfileScreen.js";
import EmailSignInScreen from "../screens/EmailSignInScreen.js";
import FollowListScreen from "../screens/FollowListScreen.js";
import FormTeamsScreen from "../screens/FormTeamsScreen.js";
import GameDetailScreen from "../screens/GameDetailScreen.js";
import GameFormScreen from "../screens/GameFormScreen.js";
import GameLinkScreen from "../screens/GameLinkScreen.js";
import PlayerScreen from "../screens/PlayerScreen.js";
import PlayerSearchScreen from "../screens/PlayerSearchScreen.js";
import ProfileSetupScreen from "../screens/ProfileSetupScreen.js";
import RanksScreen from "../screens/RanksScreen.js";
import RecordResultScreen from "../screens/RecordResultScreen.js";
import ReportScreen from "../screens/ReportScreen.js";
import RespectScreen from "../screens/RespectScreen.js";
import SignInScreen from "../screens/SignInScreen.js";
import TransferGameScreen from "../screens/TransferGameScreen.js";
import { colors } from "../styles/theme.js";
import HomeTabs from "./HomeTabs.js";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.divider,
  },
};

export default function RootNavigator() {
  const session = useSession();
  useConnection();
  useIncomingLinks();

  // The keys make React discard every screen, with its state and listeners, when the status changes.
  switch (session.status) {
    case "starting":
      return <Backdrop />;
    case "signedOut":
      return (
        <ScreenStack key="signedOut">
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </ScreenStack>
      );
    case "needsProfile":
      return <ProfileSetupScreen />;
    case "ready":
      return (
        <ScreenStack key="ready">
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="BlockedPlayers" component={BlockedPlayersScreen} />
          <Stack.Screen name="CourtDetail" component={CourtDetailScreen} />
          <Stack.Screen name="CourtForm" component={CourtFormScreen} />
          <Stack.Screen name="CourtPicker" component={CourtPickerScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FollowList" component={FollowListScreen} />
          <Stack.Screen name="FormTeams" component={FormTeamsScreen} />
          <Stack.Screen name="GameDetail" component={GameDetailScreen} />
          <Stack.Screen name="GameForm" component={GameFormScreen} />
          <Stack.Screen name="GameLink" component={GameLinkScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="PlayerSearch" component={PlayerSearchScreen} />
          <Stack.Screen name="Ranks" component={RanksScreen} />
          <Stack.Screen name="RecordResult" component={RecordResultScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Respect" component={RespectScreen} />
          <Stack.Screen name="TransferGame" component={TransferGameScreen} />
        </ScreenStack>
      );
    default:
      return <AccountStatusScreen session={session} />;
  }
}

function ScreenStack({ children }) {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

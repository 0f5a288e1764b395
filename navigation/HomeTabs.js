import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/common/Icon.js";
import { useAccountSubscriptions } from "../hooks/useAccountSubscriptions.js";
import { useUnreadCount } from "../hooks/useNotifications.js";
import { usePushMessages } from "../hooks/usePushMessages.js";
import { useRankCelebration } from "../hooks/useRankCelebration.js";
import AlertsScreen from "../screens/AlertsScreen.js";
import FeedScreen from "../screens/FeedScreen.js";
import GamesScreen from "../screens/GamesScreen.js";
import MapScreen from "../screens/MapScreen.js";
import ProfileScreen from "../screens/ProfileScreen.js";
import { colors } from "../styles/theme.js";

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 9;
const ICON_BY_ROUTE = {
  Map: "map",
  Games: "basketball",
  Feed: "people",
  Alerts: "notifications",
  Profile: "person",
};

export default function HomeTabs() {
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const unreadCount = useUnreadCount();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: route.params?.isFullScreen ? styles.hidden : { height },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={ICON_BY_ROUTE[route.name] + (focused ? "" : "-outline")}
        size={24}
        color={focused ? "accent" : "muted"}
      />
    ),
  });

  return (
    <>
      <AccountEffects />
      <Tab.Navigator screenOptions={getScreenOptions}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Games" component={GamesScreen} />
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} options={getBadgeOptions(unreadCount)} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}

/** A component of its own, so that the data these hooks follow does not render the tabs again. */
function AccountEffects() {
  useAccountSubscriptions();
  usePushMessages();
  useRankCelebration();
  return null;
}

function getBadgeOptions(unreadCount) {
  if (unreadCount === 0) return {};
  const tabBarBadge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
  return { tabBarBadge, tabBarAccessibilityLabel: `Alerts, ${tabBarBadge} unread` };
}

const styles = StyleSheet.create({
  label: { fontSize: 11, fontWeight: "600" },
  badge: {
    fontSize: 11,
    fontWeight: "700",
    color: colors.white,
    backgroundColor: colors.dangerFill,
  },
  hidden: { display: "none" },
});

import { useNavigation } from "@react-navigation/native";
import Banner from "../common/Banner.js";
import BottomBar from "../common/BottomBar.js";
import Button from "../common/Button.js";
import ScrollContent from "../common/ScrollContent.js";
import BalanceCard from "./BalanceCard.js";
import LockedTeams from "./LockedTeams.js";

export default function LockedStep({ game, draft }) {
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <Banner icon="lock-closed" title="Teams locked" message="Everyone can see them" />
        <BalanceCard teams={game.teams} ratingById={draft.ratingById} />
        <LockedTeams game={game} />
      </ScrollContent>
      <BottomBar
        hint="Unlock to add a late arrival."
        offlineHint="Reconnect to unlock or record the result."
      >
        <Button
          label="Unlock"
          icon="lock-open-outline"
          variant="secondary"
          requiresNetwork
          isPending={draft.unlockAction.isPending}
          onPress={draft.unlockAction.run}
        />
        <Button
          label="Record result"
          requiresNetwork
          onPress={() => navigation.navigate("RecordResult", { gameId: game.id })}
        />
      </BottomBar>
    </>
  );
}

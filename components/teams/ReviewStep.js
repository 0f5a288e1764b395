import { formatCount } from "../../functions/domain/textFormat.js";
import { layout } from "../../styles/layout.js";
import AppText from "../common/AppText.js";
import Banner from "../common/Banner.js";
import BottomBar from "../common/BottomBar.js";
import Button from "../common/Button.js";
import ScrollContent from "../common/ScrollContent.js";
import BalanceCard from "./BalanceCard.js";
import TeamEditor from "./TeamEditor.js";

export default function ReviewStep({ draft }) {
  return (
    <>
      <ScrollContent>
        {draft.lateIds.length > 0 && (
          <Banner
            icon="person-add"
            message={`${formatCount(draft.lateIds.length, "more player")} checked in`}
            actionLabel="Balance again"
            onAction={draft.balanceTeams}
          />
        )}
        <BalanceCard teams={draft.teams} ratingById={draft.ratingById} />
        <TeamEditor draft={draft} />
        <AppText variant="caption" style={layout.centerText}>
          Drag a player onto another, or tap two, to swap them.
        </AppText>
        <Button
          label="Change who's here"
          icon="people-outline"
          variant="secondary"
          onPress={draft.clearTeams}
        />
      </ScrollContent>
      <BottomBar offlineHint="Saved on this phone. Reconnect to lock.">
        <Button
          label="Reshuffle"
          icon="shuffle"
          variant="secondary"
          onPress={draft.reshuffleTeams}
        />
        <Button
          label="Lock teams"
          icon="lock-closed"
          requiresNetwork
          isPending={draft.lockAction.isPending}
          onPress={draft.lockAction.run}
        />
      </BottomBar>
    </>
  );
}

import { useState } from "react";
import { MAX_GUEST_COUNT } from "../../functions/domain/limits.js";
import { getEligibleIds } from "../../functions/domain/teams.js";
import { MIN_TOUCH_SIZE } from "../../styles/theme.js";
import { joinDetails } from "../../utils/labels.js";
import BottomBar from "../common/BottomBar.js";
import Button from "../common/Button.js";
import IconButton from "../common/IconButton.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import ScrollContent from "../common/ScrollContent.js";
import SectionHeader from "../common/SectionHeader.js";
import Avatar from "../players/Avatar.js";
import PlayerCheckbox from "../players/PlayerCheckbox.js";
import GuestForm from "./GuestForm.js";

const MIN_PRESENT_COUNT = 2;

export default function AttendanceStep({ game, draft }) {
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const eligibleIds = getEligibleIds(game);
  const isEveryonePresent = eligibleIds.every((userId) => draft.presentIds.includes(userId));
  const hasEnoughPlayers = draft.presentIds.length >= MIN_PRESENT_COUNT;
  const isAtGuestLimit = draft.guests.length >= MAX_GUEST_COUNT;

  return (
    <>
      <ScrollContent>
        <SectionHeader title="Who's here?" variant="title">
          <Button
            label={isEveryonePresent ? "Untick all" : "Tick all"}
            variant="link"
            onPress={() => draft.setAttendance(eligibleIds, !isEveryonePresent)}
          />
        </SectionHeader>
        <ListCard>
          {eligibleIds.map((userId) => (
            <PlayerCheckbox
              key={userId}
              userId={userId}
              subtitle={joinDetails(
                game.waitlistIds.includes(userId) && "Waitlist",
                game.checkedInIds.includes(userId) ? "Checked in" : "Not checked in",
              )}
              isChecked={draft.presentIds.includes(userId)}
              onChange={(isPresent) => draft.setAttendance([userId], isPresent)}
            />
          ))}
          {draft.guests.map(({ id, name, level }) => (
            <ListRow
              key={id}
              leading={<Avatar player={{ id, displayName: name }} size={MIN_TOUCH_SIZE} />}
              title={name}
              subtitle={`Guest · Level ${level}`}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  onPress={() => draft.removeGuest(id)}
                />
              }
            />
          ))}
        </ListCard>
        {isAddingGuest ? (
          <GuestForm onAdd={draft.addGuest} onClose={() => setIsAddingGuest(false)} />
        ) : (
          <Button
            label={isAtGuestLimit ? `${MAX_GUEST_COUNT} guests is the limit` : "Add a guest"}
            icon="person-add-outline"
            variant="secondary"
            isDisabled={isAtGuestLimit}
            onPress={() => setIsAddingGuest(true)}
          />
        )}
      </ScrollContent>
      {!isAddingGuest && (
        <BottomBar hint={!hasEnoughPlayers && "Tick at least two players."}>
          <Button
            label="Balance"
            icon="scale-outline"
            isDisabled={!hasEnoughPlayers}
            isPending={draft.isLoadingRatings}
            onPress={draft.balanceTeams}
          />
        </BottomBar>
      )}
    </>
  );
}

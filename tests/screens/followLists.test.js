import { screen } from "@testing-library/react-native";
import { seedFollows } from "../../dev/fixtures.js";
import { launchApp } from "../support/app.js";
import { openTab, pressControl } from "../support/interactions.js";
import { getListItems, loadSecondPage } from "../support/lists.js";
import { createPlayers, getIds } from "../support/players.js";

test("lists a player's followers", async () => {
  const [player, follower] = await createPlayers(2);
  await seedFollows(follower.id, [player.id]);
  await launchApp({ player });
  await openTab("Profile");

  await pressControl("Followers: 1");

  expect(await screen.findByText(follower.displayName)).toBeOnTheScreen();
});

test("unfollows a player from the Following list", async () => {
  const [player, followee] = await createPlayers(2);
  await seedFollows(player.id, [followee.id]);
  await launchApp({ player });
  await openTab("Profile");
  await pressControl("Following: 1");
  await pressControl(followee.displayName);

  await pressControl(`Unfollow ${followee.displayName}`);

  expect(await screen.findByLabelText("Followers: 0")).toBeOnTheScreen();
});

test("removes an unfollowed player from the second page of Following", async () => {
  const [player, firstFollowee, ...laterFollowees] = await createPlayers(22);
  await seedFollows(player.id, [firstFollowee.id]);
  await seedFollows(player.id, getIds(laterFollowees));
  const { services } = await launchApp({ player });
  await openTab("Profile");
  await pressControl("Following: 21");
  await loadSecondPage();
  // The row is not rendered without scrolling, so a notification opens the profile.
  services.pushService.emitMessage({ type: "new_follower", actorId: firstFollowee.id });
  await pressControl("New follower");

  await pressControl(`Unfollow ${firstFollowee.displayName}`);
  await screen.findByText("Follow");
  await pressControl("Back");

  expect(getListItems()).toHaveLength(20);
});

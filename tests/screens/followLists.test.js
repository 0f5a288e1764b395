import { screen } from "@testing-library/react-native";
import { seedFollows } from "../../dev/fixtures.js";
import { launchApp } from "../support/app.js";
import { openTab, pressControl } from "../support/interactions.js";
import { createPlayers } from "../support/players.js";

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

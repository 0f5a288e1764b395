import { screen, waitFor } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import { launchApp } from "../support/app.js";
import { createCourt } from "../support/games.js";
import { fillField, performGesture, pressControl } from "../support/interactions.js";
import { createPlayer } from "../support/players.js";

async function launchAtCourt(getFields) {
  const player = await createPlayer();
  const court = await createCourt(getFields?.(player));
  await launchApp({ player, position: court });
  await pressControl(`Pin: ${court.name}`);
  await screen.findByText("Upcoming games");
  return court;
}

test("credits OpenStreetMap on an imported court", async () => {
  await launchAtCourt(() => ({ source: "openstreetmap" }));

  expect(screen.getByRole("link", { name: /OpenStreetMap contributors/ })).toBeOnTheScreen();
});

test("offers no Edit to a player who did not add the court", async () => {
  await launchAtCourt();

  expect(screen.queryByRole("button", { name: "Edit court" })).toBeNull();
});

test("shows the creator's edit on Court detail", async () => {
  await launchAtCourt((player) => ({ createdBy: player.id }));
  await pressControl("Edit court");

  await pressControl("More hoops");
  await pressControl("Save court");

  await screen.findByText("Upcoming games");
  expect(await screen.findByText("3 hoops")).toBeOnTheScreen();
});

test("offers the existing court when a pin is dropped beside it", async () => {
  const court = await launchAtCourt();
  await pressControl("Add court");

  performGesture("map-tap", [
    { x: 190, y: 200 },
    { x: 190, y: 200 },
  ]);
  await pressControl("Use this court");

  expect(await screen.findByRole("heading", { name: court.name })).toBeOnTheScreen();
});

test("still saves a new court beside an existing one", async () => {
  await launchAtCourt();
  await pressControl("Add court");

  await pressControl("Pin the centre");
  await fillField("Name", "North hoop");
  await pressControl("Save court");

  expect(await screen.findByRole("heading", { name: "North hoop" })).toBeOnTheScreen();
});

test("asks for a missing pin and name", async () => {
  await launchAtCourt();
  await pressControl("Add court");

  await pressControl("Save court");

  expect((await screen.findAllByRole("alert")).map((alert) => alert.props.children)).toEqual([
    "Tap the map where the court is.",
    "Give the court a name of up to 60 characters.",
  ]);
});

test("scrolls to the map when only the pin is missing", async () => {
  await launchAtCourt();
  await pressControl("Add court");
  await fillField("Name", "North hoop");
  View.prototype.measureLayout.mockImplementationOnce((parentView, onMeasure) => onMeasure(0, 24));

  await pressControl("Save court");

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 24 }));
});

// Jest has no layout, so a list cannot scroll. These act on the props of the newest FlashList.
import { FlashList } from "@shopify/flash-list";
import { act, screen } from "@testing-library/react-native";
import { waitUntil } from "../../dev/backend/waitUntil.js";
import { PAGE_SIZE } from "../../utils/pages.js";

function getListProps() {
  return screen.UNSAFE_getAllByType(FlashList.type).at(-1).props;
}

export function getListItems() {
  return getListProps().data;
}

/** Waits for the first page, reaches its end, and waits for the second. */
export async function loadSecondPage() {
  await waitUntil(() => getListItems().length === PAGE_SIZE, "the first page");
  act(() => getListProps().onEndReached());
  await waitUntil(() => getListItems().length > PAGE_SIZE, "the second page");
}

import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../styles/layout.js";
import { colors, spacing } from "../../styles/theme.js";
import PendingState from "./PendingState.js";

// FlashList would otherwise hold the scroll position and hide a new item above the first.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A virtualized list of a resource's items, with its pending, empty and next-page states. */
export default function ResourceList({
  resource,
  renderItem,
  header,
  emptyState,
  skeleton,
  onScroll,
}) {
  const paddingBottom = spacing.gutter + useSafeAreaInsets().bottom;
  return (
    <FlashList
      data={resource.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={layout.gutters}>
          {resource.data ? emptyState : <PendingState resource={resource} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        resource.isLoadingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accent} />
        ) : null
      }
      onEndReached={resource.loadNextPage}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});

import { hideOverlay, showOverlay } from "../../stores/overlayStore.js";
import Button from "./Button.js";
import IconButton from "./IconButton.js";
import ListRow from "./ListRow.js";
import { Sheet } from "./OverlayPanels.js";

/** Opens a sheet of `items`, which are ListRow props. A falsy item is left out. */
export default function MenuButton({ items }) {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More options"
      onPress={() => showOverlay(<Menu items={items.filter(Boolean)} />)}
    />
  );
}

function Menu({ items }) {
  function handleSelect(item) {
    hideOverlay();
    item.onPress();
  }

  return (
    <Sheet>
      {items.map((item) => (
        <ListRow key={item.title} {...item} trailing={null} onPress={() => handleSelect(item)} />
      ))}
      <Button label="Close" variant="secondary" onPress={hideOverlay} />
    </Sheet>
  );
}

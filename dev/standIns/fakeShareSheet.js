import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import { Sheet } from "../../components/common/OverlayPanels.js";
import SectionHeader from "../../components/common/SectionHeader.js";
import { hideOverlay, showOverlay } from "../../stores/overlayStore.js";

export const fakeShareSheet = {
  shareText(message) {
    showOverlay(
      <Sheet>
        <SectionHeader title="Share" />
        <AppText selectable>{message}</AppText>
        <Button label="Close" variant="secondary" onPress={hideOverlay} />
      </Sheet>,
    );
  },
};

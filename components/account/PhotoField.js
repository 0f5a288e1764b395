import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useAdapters } from "../../contexts/DependenciesContext.js";
import { useUserId } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { colors } from "../../styles/theme.js";
import { showFlashMessage } from "../../utils/flashMessages.js";
import Button from "../common/Button.js";
import Avatar from "../players/Avatar.js";

/** Its value is `{ url, base64 }`, where `base64` is absent until the photo is changed. */
export default function PhotoField({ control }) {
  const { photoPicker } = useAdapters();
  const { value: photo, onChange } = useController({ control, name: "photo" }).field;
  const player = {
    id: useUserId(),
    displayName: useWatch({ control, name: "displayName" }),
    photoUrl: photo.url,
  };

  async function handleChoose() {
    try {
      const base64 = await photoPicker.choosePhoto();
      if (base64) onChange({ url: `data:image/jpeg;base64,${base64}`, base64 });
    } catch {
      showFlashMessage({ type: "danger", message: "We couldn't open that photo. Try another." });
    }
  }

  return (
    <View style={layout.center}>
      <Avatar player={player} size={104} ringColor={colors.accent} />
      <View style={layout.tightRow}>
        <Button
          label={photo.url ? "Change photo" : "Add a photo (optional)"}
          icon="camera-outline"
          variant="link"
          onPress={handleChoose}
        />
        {photo.url && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="link"
            onPress={() => onChange({ url: null, base64: null })}
          />
        )}
      </View>
    </View>
  );
}

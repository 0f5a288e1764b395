import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { avatarColors, colors, radii } from "../../styles/theme.js";
import { selectById } from "../../utils/hashing.js";
import AppText from "../common/AppText.js";
import Icon from "../common/Icon.js";

/** A player's photo over their initial, which shows while the photo loads or when there is none. */
export default function Avatar({ player, size, ringColor }) {
  const [initial] = player.deletedAtMs || player.isPlaceholder ? [] : player.displayName.trim();
  const backgroundColor = initial ? selectById(avatarColors, player.id) : colors.track;
  const fontSize = Math.round(size * 0.38);

  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        ringColor && [styles.ring, { borderColor: ringColor }],
      ]}
    >
      <View style={[layout.center, styles.disc, { backgroundColor }]}>
        {initial ? (
          <AppText
            variant="heading"
            color="white"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.3 }}
          >
            {initial.toUpperCase()}
          </AppText>
        ) : (
          <Icon name="person" size={fontSize} color="secondary" />
        )}
        {player.photoUrl && (
          <Image
            source={player.photoUrl}
            recyclingKey={player.id}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  disc: { flex: 1, overflow: "hidden", borderRadius: radii.pill },
});

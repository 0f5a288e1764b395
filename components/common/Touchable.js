import { Pressable, StyleSheet } from "react-native";

/** A Pressable that dims while it is pressed. Its role is "button" unless `role` says otherwise. */
export default function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

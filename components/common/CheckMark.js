import Icon from "./Icon.js";

export default function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? "checkmark-circle" : "ellipse-outline"}
      size={28}
      color={isChecked ? "accent" : "muted"}
    />
  );
}

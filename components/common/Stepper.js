import { View } from "react-native";
import { layout } from "../../styles/layout.js";
import IconButton from "./IconButton.js";
import ListCard from "./ListCard.js";
import ListRow from "./ListRow.js";

export default function Stepper({ title, subtitle, pluralNoun, value, min, max, onChange }) {
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-live="polite"
        trailing={
          <View style={layout.row}>
            <IconButton
              icon="remove"
              label={`Fewer ${pluralNoun}`}
              isDisabled={value <= min}
              onPress={() => onChange(value - 1)}
            />
            <IconButton
              icon="add"
              label={`More ${pluralNoun}`}
              isDisabled={value >= max}
              onPress={() => onChange(value + 1)}
            />
          </View>
        }
      />
    </ListCard>
  );
}

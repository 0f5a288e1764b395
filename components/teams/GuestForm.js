import { useForm } from "react-hook-form";
import { View } from "react-native";
import { DEFAULT_LEVEL, parseDisplayName } from "../../functions/domain/profile.js";
import { layout } from "../../styles/layout.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import TextField from "../common/TextField.js";
import LevelField from "../players/LevelField.js";

export default function GuestForm({ onAdd, onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: "", level: DEFAULT_LEVEL } });
  const handleAdd = handleSubmit(({ name, level }) => {
    onAdd({ name: parseDisplayName(name), level });
    onClose();
  });

  return (
    <Card>
      <LevelField control={control} name="level" label="Guest's level" />
      <TextField
        control={control}
        name="name"
        parseValue={parseDisplayName}
        label="Guest's name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={handleAdd}
      />
      <View style={layout.tightRow}>
        <Button
          label="Cancel"
          variant="secondary"
          isCompact
          onPress={onClose}
          style={layout.fill}
        />
        <Button
          label="Add guest"
          variant="accent"
          isCompact
          onPress={handleAdd}
          style={layout.fill}
        />
      </View>
    </Card>
  );
}

import { parseDisplayName } from "../../functions/domain/profile.js";
import TextField from "../common/TextField.js";
import LevelField from "../players/LevelField.js";
import PhotoField from "./PhotoField.js";

export default function ProfileFields({ control }) {
  return (
    <>
      <PhotoField control={control} />
      <TextField
        control={control}
        name="displayName"
        parseValue={parseDisplayName}
        label="Display name"
        placeholder="What they call you on court"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <LevelField control={control} name="selfLevel" label="Your level" />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import AppText from "../common/AppText.js";
import Field from "../common/Field.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import CourtRow from "../courts/CourtRow.js";

/** The game's court, or a prompt when there is none. Either opens the court picker. */
export default function CourtField({ court }) {
  const navigation = useNavigation();
  const handlePress = () => navigation.navigate("CourtPicker");
  return (
    <Field label="Court">
      <ListCard>
        {court ? (
          <CourtRow
            court={court}
            trailing={
              <AppText variant="label" color="link">
                Change
              </AppText>
            }
            onPress={handlePress}
          />
        ) : (
          <ListRow icon="location-outline" title="Choose a court" onPress={handlePress} />
        )}
      </ListCard>
    </Field>
  );
}

import { Controller, useWatch } from "react-hook-form";
import ChipGroup from "../components/common/ChipGroup.js";
import Field from "../components/common/Field.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import Stepper from "../components/common/Stepper.js";
import SubmitBar from "../components/common/SubmitBar.js";
import TextField from "../components/common/TextField.js";
import DuplicateCourtCard from "../components/courts/DuplicateCourtCard.js";
import PositionField from "../components/courts/PositionField.js";
import { parseAddress, parseCourtName, SURFACES } from "../functions/domain/court.js";
import { MAX_HOOP_COUNT, MIN_HOOP_COUNT } from "../functions/domain/limits.js";
import { formatCount } from "../functions/domain/textFormat.js";
import { useCourtForm } from "../hooks/useCourtForm.js";
import { useCachedCourts } from "../hooks/useCourts.js";
import { useMapOrigin } from "../hooks/useMapView.js";
import { SURFACE_LABELS } from "../utils/courtText.js";

export default function CourtFormScreen({ route }) {
  const { courtId, isForGame } = route.params ?? {};
  const [court] = useCachedCourts([courtId]);
  const origin = useMapOrigin();
  const { control, saveAction, selectCourt } = useCourtForm({ court, isForGame });
  const position = useWatch({ control, name: "position" });

  return (
    <Screen>
      <ScreenHeader title={court ? "Edit court" : "Add court"} />
      <ScrollContent>
        <PositionField control={control} initialCenter={court ?? origin} />
        {position && !court && !saveAction.isPending && (
          <DuplicateCourtCard position={position} onSelect={selectCourt} />
        )}
        <TextField
          control={control}
          name="name"
          parseValue={parseCourtName}
          label="Name"
          placeholder="What players call it"
          autoCapitalize="words"
        />
        <Field label="Hoops">
          <Controller
            control={control}
            name="hoops"
            render={({ field: { value, onChange } }) => (
              <Stepper
                title={formatCount(value, "hoop")}
                pluralNoun="hoops"
                value={value}
                min={MIN_HOOP_COUNT}
                max={MAX_HOOP_COUNT}
                onChange={onChange}
              />
            )}
          />
        </Field>
        <OptionalChoiceField
          control={control}
          name="surface"
          label="Surface (optional)"
          options={SURFACES}
          getOptionLabel={(surface) => SURFACE_LABELS[surface]}
        />
        <OptionalChoiceField
          control={control}
          name="hasLights"
          label="After dark (optional)"
          options={[true, false]}
          getOptionLabel={(hasLights) => (hasLights ? "Lights" : "No lights")}
        />
        <TextField
          control={control}
          name="address"
          parseValue={parseAddress}
          label="Address (optional)"
          autoCapitalize="words"
        />
      </ScrollContent>
      <SubmitBar
        label="Save court"
        action={saveAction}
        offlineHint="Reconnect to save the court."
      />
    </Screen>
  );
}

function OptionalChoiceField({ control, name, ...groupProps }) {
  return (
    <Field label={groupProps.label}>
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange } }) => (
          <ChipGroup {...groupProps} isOptional value={value} onChange={onChange} />
        )}
      />
    </Field>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useServices } from "../contexts/DependenciesContext.js";
import { useDiscardGuard } from "./useDiscardGuard.js";
import { useFormAction } from "./useFormAction.js";
import { useRequestId } from "./useRequestId.js";

const NEW_COURT = { name: "", address: null, hoops: 2, surface: null, hasLights: null };

/** Returns the form that edits `court`, or adds one when it is undefined. */
export function useCourtForm({ court, isForGame }) {
  const navigation = useNavigation();
  const { courtService } = useServices();
  const requestId = useRequestId();
  const { name, address, hoops, surface, hasLights } = court ?? NEW_COURT;
  const position = court ? { lat: court.lat, lng: court.lng } : null;
  const form = useForm({
    defaultValues: { position, name, address: address ?? "", hoops, surface, hasLights },
  });
  const allowExit = useDiscardGuard(form);

  function selectCourt(courtId) {
    allowExit();
    if (isForGame) navigation.popTo("GameForm", { courtId }, { merge: true });
    else navigation.replace("CourtDetail", { courtId });
  }

  const saveAction = useFormAction(form, async ({ position: { lat, lng }, ...fields }) => {
    if (court) {
      await courtService.updateCourt(court.id, { ...fields, lat, lng });
      allowExit();
      navigation.goBack();
      return;
    }
    const { courtId } = await courtService.createCourt({ ...fields, lat, lng, requestId });
    selectCourt(courtId);
  });

  return { control: form.control, saveAction, selectCourt };
}

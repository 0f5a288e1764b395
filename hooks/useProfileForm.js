import { useForm } from "react-hook-form";
import { useServices } from "../contexts/DependenciesContext.js";
import { DEFAULT_LEVEL } from "../functions/domain/profile.js";
import { useOwnProfile } from "./usePlayers.js";

/** Returns the form that creates or edits the player's profile, and a function that saves its values. */
export function useProfileForm() {
  const { playerService } = useServices();
  const { displayName = "", selfLevel = DEFAULT_LEVEL, photoUrl = null } = useOwnProfile() ?? {};
  const form = useForm({ defaultValues: { displayName, selfLevel, photo: { url: photoUrl } } });

  function saveProfile({ photo, ...fields }) {
    return playerService.saveProfile({
      ...fields,
      ...("base64" in photo && { photoBase64: photo.base64 }),
    });
  }

  return { form, saveProfile };
}

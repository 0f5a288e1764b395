import ProfileFields from "../components/account/ProfileFields.js";
import Banner from "../components/common/Banner.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import { isRatingEstablished } from "../functions/domain/profile.js";
import { useDiscardGuard } from "../hooks/useDiscardGuard.js";
import { useFormAction } from "../hooks/useFormAction.js";
import { useOwnProfile } from "../hooks/usePlayers.js";
import { useProfileForm } from "../hooks/useProfileForm.js";

export default function EditProfileScreen({ navigation }) {
  const profile = useOwnProfile();
  const { form, saveProfile } = useProfileForm();
  const allowExit = useDiscardGuard(form);
  const saveAction = useFormAction(form, async (values) => {
    await saveProfile(values);
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ScrollContent>
        <ProfileFields control={form.control} />
        {isRatingEstablished(profile) && (
          <Banner
            icon="information-circle"
            message="Your rating now comes from your results, so your level no longer changes it."
          />
        )}
      </ScrollContent>
      <SubmitBar label="Save profile" action={saveAction} />
    </Screen>
  );
}

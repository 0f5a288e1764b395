import ProfileFields from "../components/account/ProfileFields.js";
import Button from "../components/common/Button.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { useFormAction } from "../hooks/useFormAction.js";
import { useProfileForm } from "../hooks/useProfileForm.js";

export default function ProfileSetupScreen() {
  const { authService } = useServices();
  const { form, saveProfile } = useProfileForm();
  const saveAction = useFormAction(form, saveProfile);
  return (
    <Screen>
      <TabHeader overline="Welcome to Rimside" title="Set up your profile" />
      <ScrollContent>
        <ProfileFields control={form.control} />
        <Button label="Use another account" variant="link" onPress={authService.signOut} />
      </ScrollContent>
      <SubmitBar
        label="Save profile"
        action={saveAction}
        hint="Your level keeps your first teams fair."
      />
    </Screen>
  );
}

import { useForm } from "react-hook-form";
import CodeField from "../components/account/CodeField.js";
import Button from "../components/common/Button.js";
import PageTitle from "../components/common/PageTitle.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { SIGN_IN_CODE_INTERVAL_MS } from "../functions/domain/limits.js";
import { useAction } from "../hooks/useAction.js";
import { useCountdown } from "../hooks/useCountdown.js";
import { useFormAction } from "../hooks/useFormAction.js";
import { showSuccess } from "../utils/flashMessages.js";

export default function CodeEntryScreen({ route }) {
  const { email } = route.params;
  const { authService } = useServices();
  const form = useForm({ defaultValues: { code: "" } });
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_CODE_INTERVAL_MS);

  const signInAction = useFormAction(form, ({ code }) => authService.signInWithCode(email, code));
  const resendAction = useAction(async () => {
    await authService.requestCode(email);
    form.reset();
    restartCountdown();
    showSuccess("New code sent", "Only the newest code works.");
  });

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <PageTitle
          title="Check your e-mail"
          subtitle={`Enter the code we sent to ${email}. It works for 10 minutes.`}
        />
        <CodeField control={form.control} onComplete={signInAction.run} />
        <Button
          label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : "Resend code"}
          variant="link"
          isDisabled={remainingSeconds > 0}
          isPending={resendAction.isPending}
          onPress={resendAction.run}
        />
      </ScrollContent>
      <SubmitBar label="Sign in" action={signInAction} />
    </Screen>
  );
}

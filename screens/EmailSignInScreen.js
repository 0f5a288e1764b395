import { useForm } from "react-hook-form";
import Button from "../components/common/Button.js";
import PageTitle from "../components/common/PageTitle.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import TextField from "../components/common/TextField.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { parseEmail } from "../functions/domain/signIn.js";
import { useFormAction } from "../hooks/useFormAction.js";

export default function EmailSignInScreen({ navigation }) {
  const { authService } = useServices();
  const form = useForm({ defaultValues: { email: "" } });

  function openCodeEntry({ email }) {
    navigation.navigate("CodeEntry", { email: parseEmail(email) });
  }

  const sendCodeAction = useFormAction(form, async (values) => {
    await authService.requestCode(values.email);
    openCodeEntry(values);
  });

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <PageTitle
          title="What's your e-mail?"
          subtitle="We'll send you a 6-digit code. No password needed."
        />
        <TextField
          control={form.control}
          name="email"
          parseValue={parseEmail}
          label="E-mail"
          placeholder="you@example.com"
          hint="Other players never see it."
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={sendCodeAction.run}
        />
        <Button
          label="I already have a code"
          variant="link"
          onPress={form.handleSubmit(openCodeEntry)}
        />
      </ScrollContent>
      <SubmitBar label="Send code" action={sendCodeAction} />
    </Screen>
  );
}

import { useController, useForm } from "react-hook-form";
import CheckMark from "../components/common/CheckMark.js";
import Field from "../components/common/Field.js";
import ListCard from "../components/common/ListCard.js";
import ListRow from "../components/common/ListRow.js";
import Screen from "../components/common/Screen.js";
import ScreenHeader from "../components/common/ScreenHeader.js";
import ScrollContent from "../components/common/ScrollContent.js";
import SubmitBar from "../components/common/SubmitBar.js";
import TextField from "../components/common/TextField.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { MAX_REPORT_COMMENT_LENGTH } from "../functions/domain/limits.js";
import { parseReportComment, REPORT_REASONS } from "../functions/domain/reports.js";
import { useDiscardGuard } from "../hooks/useDiscardGuard.js";
import { useFormAction } from "../hooks/useFormAction.js";
import { useRequestId } from "../hooks/useRequestId.js";
import { showSuccess } from "../utils/flashMessages.js";

const REASON_LABELS = {
  offensive: "Offensive name, photo or text",
  harassment: "Harassment or unsafe",
  spam: "Spam or fake",
  incorrect: "Wrong or out of date",
  other: "Something else",
};

export default function ReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const { safetyService } = useServices();
  const requestId = useRequestId();
  const form = useForm({ defaultValues: { reason: null, comment: "" } });
  const allowExit = useDiscardGuard(form);

  const sendAction = useFormAction(form, async (values) => {
    await safetyService.createReport({ ...values, targetType, targetId, requestId });
    allowExit();
    navigation.goBack();
    showSuccess("Report sent", "Thanks. A moderator will look at it.");
  });

  return (
    <Screen>
      <ScreenHeader title={`Report ${targetType}`} />
      <ScrollContent>
        <ReasonField control={form.control} />
        <TextField
          control={form.control}
          name="comment"
          parseValue={parseReportComment}
          label="Details (optional)"
          hint="Only moderators see your report."
          lengthLimit={MAX_REPORT_COMMENT_LENGTH}
          multiline
        />
      </ScrollContent>
      <SubmitBar label="Send report" action={sendAction} />
    </Screen>
  );
}

function ReasonField({ control }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "reason", rules: { required: "Pick a reason." } });

  return (
    <Field ref={ref} label="What's wrong?" error={error?.message}>
      <ListCard>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            title={REASON_LABELS[reason]}
            trailing={<CheckMark isChecked={reason === value} />}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListCard>
    </Field>
  );
}

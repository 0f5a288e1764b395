import { getErrorMessage } from "../utils/errorMessages.js";
import { useAction } from "./useAction.js";

/** Like `useAction`, but validates `form` first and shows a field's refusal beside that field. */
export function useFormAction(form, submitValues) {
  return useAction(async () => {
    try {
      await form.handleSubmit(submitValues)();
    } catch (error) {
      const fieldName = error.details?.fieldName;
      if (!(fieldName in form.getValues())) throw error;
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });
}

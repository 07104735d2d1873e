import { useFormState, type FieldValues } from 'react-hook-form';
import type { DraftForm } from '../hooks/useDraftForm';
import { useIsOnline } from '../hooks/useServices';
import { Button, type ButtonProps } from './Button';
import { FormStatus } from './FormStatus';
import { SheetFooter } from './Sheet';

interface SubmitButtonProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'disabled'
> {
  draftForm: DraftForm<Values>;
  onSubmit(values: Values): Promise<void>;
}

/** The status and the one button of a form that needs a connection. A sheet pins them. */
export function SubmitButton<Values extends FieldValues>({
  draftForm,
  onSubmit,
  disabled,
  ...button
}: SubmitButtonProps<Values>) {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control: draftForm.form.control });
  return (
    <SheetFooter>
      <FormStatus draftForm={draftForm} />
      <Button
        {...button}
        disabled={disabled || !isOnline}
        isLoading={isSubmitting}
        onPress={() => draftForm.submit(onSubmit)}
      />
    </SheetFooter>
  );
}

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { LabeledTextField, type LabeledTextFieldProps } from './LabeledTextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  LabeledTextFieldProps,
  'errorMessage' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A LabeledTextField bound to a form field. Focus it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledTextField
      {...fieldProps}
      errorMessage={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
    />
  );
}

import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../components/common/FormTextField';

type EmailFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values, Values>>,
  'label'
>;

export function EmailField<Values extends FieldValues>(fieldProps: EmailFieldProps<Values>) {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label="E-mail"
      // iOS offers a saved password only when the account's field has this type.
      textContentType="username"
      {...fieldProps}
    />
  );
}

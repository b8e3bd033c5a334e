import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PASSWORD_HINT } from '../../domain/accountForms';
import { CircleIconButton } from '../common/CircleIconButton';
import { FormTextField } from '../common/FormTextField';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<
  typeof FormTextField<Values, Values>
> & {
  /** Shows the password rule, and makes the system suggest a password instead of filling one in. */
  isNewPassword?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNewPassword ? PASSWORD_HINT : undefined}
      secureTextEntry={!isRevealed}
      trailing={
        <CircleIconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
          variant="plain"
        />
      }
      {...fieldProps}
    />
  );
}

import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../api/apiErrors';
import { INVALID_EMAIL_MESSAGE } from '../../domain/accountForms';

const MESSAGE_BY_CODE: Record<string, string> = {
  email_taken: 'This e-mail already has an account',
  handle_taken: 'That handle is taken',
  incorrect_password: "That isn't your current password",
  password_entirely_numeric: "Password can't be only numbers",
  password_too_common: 'That password is too easy to guess',
  password_too_similar: 'That password is too similar to your e-mail',
};

/** Shows each field error of `error` under its field. Returns false if `form` has none of them. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  { fieldErrors }: ApiError,
): boolean {
  const invalidFieldNames = Object.keys(form.getValues()).filter(name => name in fieldErrors);
  for (const name of invalidFieldNames) {
    const code = fieldErrors[name]?.[0]?.code ?? '';
    const defaultMessage = name === 'email' ? INVALID_EMAIL_MESSAGE : 'Check this and try again';
    form.setError(name as Path<Values>, { message: MESSAGE_BY_CODE[code] ?? defaultMessage });
  }
  return invalidFieldNames.length > 0;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../../api/apiErrors';
import { setPassword } from '../../../api/generated';
import { showFieldErrors } from '../../../components/account/showFieldErrors';
import { useToast } from '../../../components/common/ToastProvider';
import {
  newPasswordFormSchema,
  passwordChangeFormSchema,
  type PasswordFormValues,
} from '../../../domain/accountForms';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { replaceCurrentUser } from '../../../store/sessionThunks';

interface PasswordFormState {
  form: UseFormReturn<PasswordFormValues>;
  savePassword: () => Promise<void>;
  isPending: boolean;
  error: ApiError | null;
}

export function usePasswordForm(isCurrentPasswordRequired: boolean): PasswordFormState {
  const { apiClient: client } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(
      isCurrentPasswordRequired ? passwordChangeFormSchema : newPasswordFormSchema,
    ),
  });

  const { runRequest, isPending, error } = useRequestRunner(apiError => {
    const hasResetExpired = !isCurrentPasswordRequired && 'currentPassword' in apiError.fieldErrors;
    if (hasResetExpired) {
      showToast('Your reset link has expired');
      navigation.dispatch(StackActions.replace('Password'));
      return true;
    }
    return showFieldErrors(form, apiError);
  });

  const savePassword = form.handleSubmit(values =>
    runRequest(async () => {
      const body = isCurrentPasswordRequired ? values : { newPassword: values.newPassword };
      const { data: user } = await setPassword({ client, body });
      await dispatch(replaceCurrentUser(user));
      showToast('Password saved');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return { form, savePassword, isPending, error };
}

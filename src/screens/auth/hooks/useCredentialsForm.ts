import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../../api/apiErrors';
import { logIn, requestMagicLink, signUp } from '../../../api/generated';
import { showFieldErrors } from '../../../components/account/showFieldErrors';
import { type Credentials, signInFormSchema, signUpFormSchema } from '../../../domain/accountForms';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { startSession } from '../../../store/sessionThunks';
import { useTheme } from '../../../styles/ThemeProvider';

export type SignInMethod = 'password' | 'magicLink' | 'resetLink';

interface CredentialsFormOptions {
  isSignUp: boolean;
  initialEmail?: string;
}

export interface CredentialsFormState {
  isSignUp: boolean;
  form: UseFormReturn<Credentials>;
  pendingMethod: SignInMethod | null;
  error: ApiError | null;
  submitPassword: () => Promise<void>;
  sendLink: (method: 'magicLink' | 'resetLink') => Promise<void>;
}

export function useCredentialsForm({
  isSignUp,
  initialEmail = '',
}: CredentialsFormOptions): CredentialsFormState {
  const { apiClient: client } = useServices();
  const { name: theme } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    resolver: zodResolver(isSignUp ? signUpFormSchema : signInFormSchema),
  });
  const { runRequest, isPending, error } = useRequestRunner(apiError =>
    showFieldErrors(form, apiError),
  );
  const [lastMethod, setLastMethod] = useState<SignInMethod>('password');

  const submitPassword = form.handleSubmit(async credentials => {
    setLastMethod('password');
    await runRequest(async () => {
      const { data: session } = isSignUp
        ? await signUp({ client, body: { ...credentials, theme } })
        : await logIn({ client, body: credentials });
      await dispatch(startSession(session));
    });
  });

  async function sendLink(method: 'magicLink' | 'resetLink') {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    setLastMethod(method);
    await runRequest(async () => {
      const body = {
        email: form.getValues('email').trim(),
        isPasswordReset: method === 'resetLink',
      };
      await requestMagicLink({ client, body });
      navigation.navigate('MagicLinkSent', body);
    });
  }

  return {
    isSignUp,
    form,
    pendingMethod: isPending ? lastMethod : null,
    error,
    submitPassword,
    sendLink,
  };
}

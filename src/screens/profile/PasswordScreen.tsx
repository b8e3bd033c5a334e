import { useNavigation } from '@react-navigation/native';
import { requestMagicLink } from '../../api/generated';
import { ForgotPasswordButton } from '../../components/account/ForgotPasswordButton';
import { FormActions } from '../../components/account/FormActions';
import { PasswordField } from '../../components/account/PasswordField';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { TextButton } from '../../components/common/TextButton';
import {
  ScreenIntroduction,
  type ScreenIntroductionProps,
} from '../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { useRequestRunner } from '../../hooks/useRequestRunner';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/profileSelectors';
import { usePasswordForm } from './hooks/usePasswordForm';

const INTRODUCTION_BY_MODE = {
  add: {
    icon: 'key-outline',
    title: 'Add a password',
    message:
      "Sign in without waiting for a magic link. You'll be signed out on your other devices.",
  },
  change: {
    icon: 'key-outline',
    title: 'Change your password',
    message: "You'll stay signed in here, and be signed out on your other devices.",
  },
  reset: {
    icon: 'lock-reset',
    title: 'Choose a new password',
    message: "You're signed in. Saving a new password signs you out on your other devices.",
  },
  revoked: {
    hue: 'success',
    icon: 'shield-check-outline',
    title: 'Your e-mail is confirmed',
    message:
      'So that only you can get in, we removed the old password and signed out other devices. Set a new one, or keep using magic links.',
  },
} satisfies Record<string, ScreenIntroductionProps>;

interface PasswordScreenProps {
  route: { params?: ReactNavigation.RootParamList['Password'] };
}

export function PasswordScreen({ route }: PasswordScreenProps) {
  const { apiClient: client } = useServices();
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  const prompt = route.params?.prompt;
  const mode = prompt ?? (user?.hasPassword ? 'change' : 'add');
  const { form, savePassword, isPending, error } = usePasswordForm(mode === 'change');
  const linkRequest = useRequestRunner();

  function sendResetLink(email: string) {
    void linkRequest.runRequest(async () => {
      const body = { email, isPasswordReset: true };
      await requestMagicLink({ client, body });
      navigation.navigate('MagicLinkSent', body);
    });
  }

  return (
    <ScreenScaffold isScrollable title="Password">
      <ScreenIntroduction {...INTRODUCTION_BY_MODE[mode]} />
      {user && mode === 'change' && (
        <>
          <PasswordField
            control={form.control}
            enterKeyHint="next"
            label="Current password"
            name="currentPassword"
            onSubmitEditing={() => form.setFocus('newPassword')}
            readOnly={isPending}
            submitBehavior="submit"
          />
          <ForgotPasswordButton
            isBusy={linkRequest.isPending}
            isDisabled={isPending}
            onPress={() => sendResetLink(user.email)}
          />
          <RequestErrorBanner error={linkRequest.error} />
        </>
      )}
      <PasswordField
        control={form.control}
        enterKeyHint="done"
        isNewPassword
        label="New password"
        name="newPassword"
        onSubmitEditing={() => void savePassword()}
        readOnly={isPending}
      />
      <FormActions>
        <RequestErrorBanner defaultTitle="Couldn't save your password" error={error} />
        <TextButton isBusy={isPending} label="Save password" onPress={() => void savePassword()} />
        {prompt && (
          <TextButton
            isDisabled={isPending}
            label="Not now"
            onPress={() => navigation.goBack()}
            variant="plain"
          />
        )}
      </FormActions>
    </ScreenScaffold>
  );
}

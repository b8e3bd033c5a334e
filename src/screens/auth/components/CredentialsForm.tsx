import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ForgotPasswordButton } from '../../../components/account/ForgotPasswordButton';
import { PasswordField } from '../../../components/account/PasswordField';
import { RequestErrorBanner } from '../../../components/account/RequestErrorBanner';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { CredentialsFormState, SignInMethod } from '../hooks/useCredentialsForm';
import { EmailField } from './EmailField';

interface CredentialsFormProps extends CredentialsFormState {
  /** Shown above the main button until an error replaces it. */
  notice?: ReactNode;
}

export function CredentialsForm({
  isSignUp,
  form,
  pendingMethod,
  error,
  submitPassword,
  sendLink,
  notice,
}: CredentialsFormProps) {
  const styles = useThemedStyles(buildStyles);
  const isPending = pendingMethod !== null;

  function getButtonState(method: SignInMethod) {
    const isBusy = pendingMethod === method;
    return { isBusy, isDisabled: isPending && !isBusy };
  }

  return (
    <View style={styles.form}>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        name="email"
        // A link request validates without a submit, after which the form does not revalidate.
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
        readOnly={isPending}
        submitBehavior="submit"
      />
      <PasswordField
        control={form.control}
        enterKeyHint="go"
        isNewPassword={isSignUp}
        label="Password"
        name="password"
        onSubmitEditing={() => void submitPassword()}
        readOnly={isPending}
      />
      {!isSignUp && (
        <ForgotPasswordButton
          {...getButtonState('resetLink')}
          onPress={() => void sendLink('resetLink')}
        />
      )}
      {error ? <RequestErrorBanner error={error} /> : notice}
      <TextButton
        {...getButtonState('password')}
        label={isSignUp ? 'Create account' : 'Sign in'}
        onPress={() => void submitPassword()}
      />
      <View style={styles.divider}>
        <View style={styles.dividerLine} />
        <ThemedText color="fgTertiary" variant="captionLarge">
          or
        </ThemedText>
        <View style={styles.dividerLine} />
      </View>
      <TextButton
        {...getButtonState('magicLink')}
        icon="email-fast-outline"
        label="E-mail me a magic link"
        onPress={() => void sendLink('magicLink')}
        variant="secondary"
      />
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.space12 },
    divider: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12 },
    dividerLine: { backgroundColor: colors.strokeSubtle, flex: 1, height: 1 },
  });

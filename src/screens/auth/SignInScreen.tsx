import { useNavigation } from '@react-navigation/native';
import { StatusBanner } from '../../components/common/StatusBanner';
import { useAppSelector } from '../../store/hooks';
import { selectSignOutReason } from '../../store/sessionSlice';
import { AuthScaffold } from './components/AuthScaffold';
import { CredentialsForm } from './components/CredentialsForm';
import { useCredentialsForm } from './hooks/useCredentialsForm';

export function SignInScreen() {
  const navigation = useNavigation();
  const hasSessionExpired = useAppSelector(selectSignOutReason) === 'sessionExpired';
  const formState = useCredentialsForm({ isSignUp: false });

  function openSignUp() {
    navigation.navigate('SignUp', { email: formState.form.getValues('email') });
  }

  return (
    <AuthScaffold
      footerLink={{ question: 'New here?', label: 'Create an account', onPress: openSignUp }}
      title="Pinfolio"
      titleVariant="displayLarge"
    >
      <CredentialsForm
        {...formState}
        notice={
          hasSessionExpired && (
            <StatusBanner
              hue="info"
              icon="lock-clock"
              message="You were signed out on this phone."
              title="Please sign in again"
            />
          )
        }
      />
    </AuthScaffold>
  );
}

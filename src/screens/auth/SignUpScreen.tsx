import { useNavigation } from '@react-navigation/native';
import { AuthScaffold } from './components/AuthScaffold';
import { CredentialsForm } from './components/CredentialsForm';
import { useCredentialsForm } from './hooks/useCredentialsForm';

interface SignUpScreenProps {
  route: { params?: ReactNavigation.RootParamList['SignUp'] };
}

export function SignUpScreen({ route }: SignUpScreenProps) {
  const navigation = useNavigation();
  const formState = useCredentialsForm({ isSignUp: true, initialEmail: route.params?.email });

  return (
    <AuthScaffold
      footerLink={{
        question: 'Have an account?',
        label: 'Sign in',
        onPress: () => navigation.goBack(),
      }}
      title="Create your account"
      titleVariant="headingLarge"
    >
      <CredentialsForm {...formState} />
    </AuthScaffold>
  );
}

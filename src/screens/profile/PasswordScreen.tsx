import { View } from 'react-native';

export function PasswordScreen() {
  return <View />;
}

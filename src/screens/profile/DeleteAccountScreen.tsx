import { View } from 'react-native';

export function DeleteAccountScreen() {
  return <View />;
}

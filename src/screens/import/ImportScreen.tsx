import { View } from 'react-native';

export function ImportScreen() {
  return <View />;
}

import { View } from 'react-native';

export function TagDetailScreen() {
  return <View />;
}

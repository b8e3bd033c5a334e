import { View } from 'react-native';

export function ImportDetailScreen() {
  return <View />;
}

import { View } from 'react-native';

export function ListDetailScreen() {
  return <View />;
}

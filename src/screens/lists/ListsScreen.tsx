import { View } from 'react-native';

export function ListsScreen() {
  return <View />;
}

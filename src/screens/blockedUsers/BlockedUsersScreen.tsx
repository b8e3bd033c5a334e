import { View } from 'react-native';

export function BlockedUsersScreen() {
  return <View />;
}

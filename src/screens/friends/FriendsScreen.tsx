import { View } from 'react-native';

export function FriendsScreen() {
  return <View />;
}

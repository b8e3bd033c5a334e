import { View } from 'react-native';

export function MagicLinkSentScreen() {
  return <View />;
}

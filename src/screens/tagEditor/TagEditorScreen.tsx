import { View } from 'react-native';

export function TagEditorScreen() {
  return <View />;
}

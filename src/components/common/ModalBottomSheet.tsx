import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface ModalBottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

export function ModalBottomSheet({ isVisible, ...panelProps }: ModalBottomSheetProps) {
  const insets = useSafeAreaInsets();

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={panelProps.onClose}>
      <Scrim onPress={panelProps.onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

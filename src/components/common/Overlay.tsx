import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { OverlayContext } from './OverlayProvider';

interface OverlayProps {
  onClose: () => void;
  /**
   * Rendered under OverlayProvider, one commit after the caller. A controlled text input must
   * therefore keep its state inside `children`, or its caret jumps.
   */
  children: ReactNode;
}

/** Shows `children` in a full-screen layer above every screen, for as long as it is mounted. */
export function Overlay({ onClose, children }: OverlayProps) {
  const host = useContext(OverlayContext);
  if (host === null) {
    throw new Error('Overlay was rendered outside an OverlayProvider');
  }
  const layerId = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => host.removeLayer(layerId);
  }, [host, layerId]);

  useLayoutEffect(() => {
    host.setLayer(
      layerId,
      <View onAccessibilityEscape={onClose} style={styles.layer}>
        {children}
      </View>,
    );
  }, [children, host, layerId, onClose]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // BackHandler calls the newest listener first, so subscribing once preserves the layer order.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });

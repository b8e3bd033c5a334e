import { type ReactNode, useContext, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRouteChange } from '../../hooks/useRouteChange';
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
  useAndroidBack(true, onClose);
  // A link or the end of the session can replace the screen under the layer.
  useRouteChange(onClose);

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

  return null;
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });

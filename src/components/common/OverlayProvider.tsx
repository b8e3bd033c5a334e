import { createContext, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayHost {
  /** Adds a layer on top, or replaces the content of the existing layer `layerId`. */
  setLayer(layerId: string, content: ReactNode): void;
  removeLayer(layerId: string): void;
}

export const OverlayContext = createContext<OverlayHost | null>(null);

interface OverlayProviderProps {
  children: ReactNode;
}

/**
 * Draws every Overlay above `children`. React Native's Modal is unsuitable: iOS cannot present one
 * while another is being dismissed, and a Modal covers toasts.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (layerId, content) => setLayers(current => new Map(current).set(layerId, content)),
      removeLayer: layerId =>
        setLayers(current => new Map([...current].filter(([id]) => id !== layerId))),
    }),
    [],
  );

  // collapsable={false} keeps a change of aria-hidden from reparenting the native views.
  return (
    <OverlayContext value={host}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          key={layerId}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBarScrim } from '../../../components/map/StatusBarScrim';
import { ThemedMapView } from '../../../components/map/ThemedMapView';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { buildEnclosingBbox, type Viewport } from '../../../domain/geometry';
import type { DisplayTagSummary } from '../../../domain/tag';
import { spacing } from '../../../styles/tokens';
import { ListMarkers } from './ListMarkers';
import { MAP_HEIGHT, PANEL_OVERLAP, TOOLBAR_HEIGHT } from './listLayout';

interface ListMapPreviewProps {
  listId: string;
  tags: DisplayTagSummary[];
}

export const ListMapPreview = memo(function ListMapPreviewContent({
  listId,
  tags,
}: ListMapPreviewProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { cameraRef, fitBbox } = useMapCamera();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const bbox = useMemo(() => buildEnclosingBbox(tags), [tags]);
  const expandMap = () => navigation.navigate('ListMap', { listId });

  useEffect(() => fitBbox(bbox), [bbox, fitBbox]);

  // Screen readers skip the map: the rows name every pin, and the toolbar has "Expand map".
  return (
    <Pressable accessible={false} aria-hidden onPress={expandMap}>
      <ThemedMapView
        accessibilityLabel="Map of this list"
        initialBbox={bbox}
        isInteractive={false}
        onViewportChange={setViewport}
        padding={{
          top: insets.top + TOOLBAR_HEIGHT + spacing.space16,
          right: spacing.space16,
          bottom: PANEL_OVERLAP,
          left: spacing.space16,
        }}
        ref={cameraRef}
        style={styles.map}
      >
        {viewport && (
          <ListMarkers
            onClusterPress={expandMap}
            onPinPress={expandMap}
            tags={tags}
            viewport={viewport}
          />
        )}
      </ThemedMapView>
      <StatusBarScrim />
    </Pressable>
  );
});

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });

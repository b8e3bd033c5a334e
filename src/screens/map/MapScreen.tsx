import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { PositionFailureNotice } from '../../components/location/PositionFailureNotice';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { FilterChips } from './components/FilterChips';
import { MapCanvas } from './components/MapCanvas';
import { MapControls } from './components/MapControls';
import { ResultsList } from './components/ResultsList';
import { SearchBar } from './components/SearchBar';
import { useMapController } from './hooks/useMapController';
import type { TagFocus } from './hooks/useTagFocus';
import { useToastOffset } from './hooks/useToastOffset';
import { getShadedArea, isBlockedByOffline, NO_TAGS } from './mapResults';

interface MapScreenProps {
  route: { params?: { focus: TagFocus } };
}

export function MapScreen({ route }: MapScreenProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const controller = useMapController(route.params?.focus);
  const [isEditingQuery, setIsEditingQuery] = useState(false);
  // The map's padding only grows. A padding change can change the results, and with them the card.
  const [maxBottomHeight, setMaxBottomHeight] = useState(0);
  const { results, isListVisible } = controller;
  const hasCarousel = !controller.isCarouselHidden && !controller.hasFirstTagPrompt;
  const isMapCovered = isListVisible || isEditingQuery;
  useToastOffset(isMapCovered ? 0 : maxBottomHeight);

  return (
    <View style={styles.screen}>
      {/* The map stays mounted under the list and the suggestions, so that it keeps its camera. */}
      <View
        style={StyleSheet.absoluteFill}
        aria-hidden={isMapCovered}
        // A change of aria-hidden would otherwise reparent the native map, which Android rebuilds.
        collapsable={false}
      >
        <MapCanvas
          camera={controller.camera}
          initialBbox={controller.initialBbox}
          viewport={controller.viewport}
          markers={controller.markers}
          index={controller.index}
          carouselTags={hasCarousel ? results.tags : NO_TAGS}
          selectedTagId={controller.selectedTagId}
          shadedArea={getShadedArea(results)}
          bottomControlsHeight={maxBottomHeight}
          onViewportChange={controller.handleViewportChange}
          onPress={controller.toggleCarousel}
          onLongPress={controller.createTagAt}
          onTagPress={controller.openTag}
        />
      </View>
      <View style={[styles.foreground, isMapCovered && styles.cover, { paddingTop: insets.top }]}>
        <SearchBar
          controller={controller}
          isEditing={isEditingQuery}
          onEditingChange={setIsEditingQuery}
        />
        {!isEditingQuery && (
          <>
            <FilterChips
              filters={controller.filters}
              isElevated={!isListVisible}
              onChange={controller.setFilters}
            />
            {!isBlockedByOffline(results) && (
              <SyncStatusBanner style={!isListVisible && styles.floatingBanner} />
            )}
            {isListVisible ? (
              <ResultsList controller={controller} />
            ) : (
              <MapControls
                controller={controller}
                onBottomHeightChange={height =>
                  setMaxBottomHeight(Math.max(maxBottomHeight, height))
                }
              />
            )}
          </>
        )}
      </View>
      <PositionFailureNotice request={controller.positionRequest} />
    </View>
  );
}

const buildStyles = ({ colors, elevations }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1, overflow: 'hidden' },
    foreground: { flex: 1, pointerEvents: 'box-none' },
    floatingBanner: elevations.elevation2,
    cover: { backgroundColor: colors.bgScreen, pointerEvents: 'auto' },
  });

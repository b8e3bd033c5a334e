import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { type MapCameraControls, useMapCamera } from '../../../components/map/useMapCamera';
import { buildCircleBbox, isInsideBbox } from '../../../domain/geometry';
import type { SearchArea } from '../../../domain/searchArea';
import { NO_FILTERS, type TagFilters } from '../../../domain/tagFilters';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAppSelector } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import { selectHasOwnTags } from '../../../store/tagSelectors';
import { type MapModeControls, useMapMode } from './useMapMode';
import { type MapContent, useMapResults } from './useMapResults';
import { useOpeningCamera } from './useOpeningCamera';
import { usePositionUpdates } from './usePositionUpdates';
import { type TagActions, useTagActions } from './useTagActions';
import { type TagFocus, useTagFocus } from './useTagFocus';
import { useViewport, type ViewportState } from './useViewport';

const FOCUS_RADIUS_METERS = 300;

export interface MapController extends ViewportState, MapModeControls, MapContent, TagActions {
  camera: MapCameraControls;
  filters: TagFilters;
  setFilters: (filters: TagFilters) => void;
  isListVisible: boolean;
  toggleList: () => void;
  hasFirstTagPrompt: boolean;
  isCarouselHidden: boolean;
  toggleCarousel: () => void;
  /** Selects a tag, and pans to it if it is out of view. */
  selectTag: (focus: TagFocus) => void;
  /** Clears whatever could hide a tag, then selects it and zooms to its street. */
  showTag: (focus: TagFocus) => void;
  showArea: (area: SearchArea) => void;
}

/** Holds the state of the Map screen, and the actions that change several parts of it at once. */
export function useMapController(routeFocus: TagFocus | undefined): MapController {
  const isFocused = useIsFocused();
  const camera = useMapCamera();
  const viewportState = useViewport();
  const { viewport } = viewportState;
  const modeControls = useMapMode(viewport);
  const { mode, resetMode } = modeControls;
  const tagActions = useTagActions(viewport);
  const { setSelectedTagId } = tagActions;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isListVisible, setIsListVisible] = useState(false);
  const [isCarouselHidden, setIsCarouselHidden] = useState(false);
  const isAccountEmpty = useAppSelector(
    state => !selectHasOwnTags(state) && !selectIsFirstPullPending(state),
  );
  const content = useMapResults(mode, filters, viewportState);
  const { tags, cameraBbox } = content.results;

  const hasTags = tags.length > 0;
  const toggleCarousel = useCallback(
    () => setIsCarouselHidden(isHidden => hasTags && !isHidden),
    [hasTags],
  );

  function selectTag({ tagId, position }: TagFocus) {
    setSelectedTagId(tagId);
    if (!isInsideBbox(position, viewport.bbox)) {
      camera.moveCenter(position);
    }
  }

  function showAllTags() {
    resetMode();
    setFilters(NO_FILTERS);
    setIsListVisible(false);
    setIsCarouselHidden(false);
  }

  function showTag({ tagId, position }: TagFocus) {
    showAllTags();
    setSelectedTagId(tagId);
    camera.fitBbox(buildCircleBbox(position, FOCUS_RADIUS_METERS));
  }

  function showSavedTag(focus: TagFocus) {
    if (!tags.some(tag => tag.id === focus.tagId)) {
      showAllTags();
    }
    selectTag(focus);
  }

  function showArea(area: SearchArea) {
    resetMode();
    setIsListVisible(false);
    camera.fitBbox(area.bbox);
  }

  // Of several camera moves in one commit, the last one takes effect.
  useOpeningCamera(viewportState, camera.fitBbox);
  useEffect(() => {
    if (cameraBbox) {
      camera.fitBbox(cameraBbox);
    }
  }, [camera, cameraBbox]);
  useTagFocus(routeFocus, { onRouteFocus: showTag, onTagSaved: showSavedTag });

  // A ranking starts at its first card.
  useEffect(() => {
    if (mode.type !== 'browse') {
      setSelectedTagId(null);
      setIsCarouselHidden(false);
    }
  }, [mode, setSelectedTagId]);

  useAndroidBack(isFocused && (mode.type !== 'browse' || isListVisible), () =>
    mode.type === 'browse' ? setIsListVisible(false) : resetMode(),
  );
  usePositionUpdates();

  return {
    ...viewportState,
    ...modeControls,
    ...content,
    ...tagActions,
    camera,
    filters,
    setFilters,
    isListVisible,
    toggleList: () => setIsListVisible(!isListVisible),
    hasFirstTagPrompt: isAccountEmpty && mode.type === 'browse' && !isListVisible,
    isCarouselHidden,
    toggleCarousel,
    selectTag,
    showTag,
    showArea,
  };
}

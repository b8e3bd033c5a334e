import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { QueryField } from '../../../components/common/QueryField';
import { getGeocoderBias } from '../../../domain/camera';
import type { SearchArea } from '../../../domain/searchArea';
import { MAX_QUERY_LENGTH, parseSearchQuery } from '../../../domain/searchQuery';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { addRecentQuery } from '../../../store/browsingHistory';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../styles/tokens';
import type { MapController } from '../hooks/useMapController';
import { QuerySuggestions } from './QuerySuggestions';
import { RecentQueries } from './RecentQueries';

interface SearchBarProps {
  controller: MapController;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

/** The query field and its suggestions. The draft is local state, so typing renders only these. */
export function SearchBar({ controller, isEditing, onEditingChange }: SearchBarProps) {
  const { mode, viewport, isListVisible, resetMode } = controller;
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const [draftText, setDraftText] = useState('');
  const draftQuery = parseSearchQuery(draftText);
  const isSearching = mode.type === 'search';
  const submittedText = isSearching ? mode.query.text : '';

  function startEditing() {
    if (!isEditing) {
      setDraftText(submittedText);
      onEditingChange(true);
    }
  }

  function stopEditing() {
    inputRef.current?.blur();
    onEditingChange(false);
  }

  function clearQuery() {
    setDraftText('');
    if (isSearching) {
      resetMode();
    }
  }

  function submitQuery(text: string, chosenArea?: SearchArea) {
    stopEditing();
    if (text === '') {
      clearQuery();
    } else {
      dispatch(addRecentQuery(text));
      controller.submitSearch(text, chosenArea);
    }
  }

  function choosePlace(area: SearchArea) {
    if (draftQuery.scope === 'place') {
      submitQuery(`${draftQuery.keyword} in ${area.label}`, area);
    } else {
      stopEditing();
      controller.showArea(area);
    }
  }

  function chooseTag(tag: DisplayTagSummary) {
    stopEditing();
    controller.showTag({ tagId: tag.id, position: tag });
  }

  useAndroidBack(isScreenFocused && isEditing, stopEditing);
  const goBack = isEditing ? stopEditing : resetMode;

  return (
    <>
      <View style={styles.row}>
        <QueryField
          ref={inputRef}
          label="Search tags and places"
          placeholder="Try “pizza in Milan”"
          value={isEditing ? draftText : submittedText}
          maxLength={MAX_QUERY_LENGTH}
          isElevated={!isEditing && !isListVisible}
          style={styles.field}
          onFocus={startEditing}
          onChangeText={setDraftText}
          onSubmitEditing={() => submitQuery(draftQuery.text)}
          onBack={isEditing || isSearching ? goBack : undefined}
          onClear={clearQuery}
        />
        {!isEditing && (
          <CircleIconButton
            icon={isListVisible ? 'map-outline' : 'format-list-bulleted'}
            label={isListVisible ? 'Show map' : 'Show list'}
            variant={isListVisible ? 'inset' : 'elevated'}
            size={52}
            onPress={controller.toggleList}
          />
        )}
      </View>
      {isEditing && (
        <KeyboardAvoidingView behavior="padding" style={styles.suggestions}>
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            {draftQuery.text === '' ? (
              <RecentQueries onSubmit={submitQuery} />
            ) : (
              <QuerySuggestions
                query={draftQuery}
                bias={getGeocoderBias(viewport)}
                onSubmit={submitQuery}
                onPlacePress={choosePlace}
                onTagPress={chooseTag}
              />
            )}
          </ScrollView>
        </KeyboardAvoidingView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space8,
    paddingBottom: 6,
    paddingHorizontal: spacing.space16,
    paddingTop: spacing.space8,
    pointerEvents: 'box-none',
  },
  field: { flex: 1 },
  suggestions: { flex: 1 },
});

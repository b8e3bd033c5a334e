import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ImportDetail } from '../../../api/generated';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import {
  ScreenIntroduction,
  type ScreenIntroductionProps,
} from '../../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import { formatQuantity } from '../../../domain/formatting';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../styles/tokens';
import { syncNow } from '../../../sync/runSync';
import { useUnlocatedPlaces } from '../hooks/useUnlocatedPlaces';
import { formatUnlocatedCount } from '../noticeDescriptions';
import { NoticeGroup } from './NoticeGroup';
import { UnlocatedPlaceRow } from './UnlocatedPlaceRow';

interface ImportResultProps {
  importDetail: ImportDetail;
}

export function ImportResult({ importDetail }: ImportResultProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const unlocatedPlaces = useUnlocatedPlaces(importDetail);
  const { fileName, importedCount, listCount, unlocatedCount, visibility } = importDetail;
  const locatedCount = unlocatedCount - unlocatedPlaces.length;

  useEffect(() => {
    void dispatch(syncNow());
  }, [dispatch]);

  const header = (
    <View style={styles.header}>
      <ScreenIntroduction
        {...describeResult(importedCount + locatedCount, unlocatedPlaces.length)}
        message={`From ${fileName}`}
      />
      <NoticeGroup importDetail={importDetail} />
      {unlocatedPlaces.length > 0 && (
        <View>
          <SectionHeading
            style={styles.heading}
            title={formatUnlocatedCount(unlocatedPlaces.length)}
          />
          <ThemedText color="fgSecondary">
            The file doesn't say exactly where these are. They'll stay in Recent imports for 30
            days.
          </ThemedText>
        </View>
      )}
    </View>
  );

  return (
    <ScreenScaffold
      footer={
        <TextButton
          label={listCount > 0 ? 'See your lists' : 'See your places'}
          onPress={() =>
            navigation.navigate('Main', { screen: listCount > 0 ? 'Lists' : 'Feed' }, { pop: true })
          }
        />
      }
      title="Import places"
    >
      <FlatList
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        data={unlocatedPlaces}
        renderItem={({ item }) => <UnlocatedPlaceRow place={item} visibility={visibility} />}
      />
    </ScreenScaffold>
  );
}

function describeResult(
  importedCount: number,
  unlocatedCount: number,
): Omit<ScreenIntroductionProps, 'message'> {
  if (importedCount === 0 && unlocatedCount > 0) {
    return { icon: 'map-marker-plus-outline', title: 'Ready for your pins' };
  }
  const title =
    importedCount > 0
      ? `${formatQuantity(importedCount, 'place')} imported`
      : 'Your lists are up to date';
  return { icon: 'check-circle-outline', hue: 'success', title };
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.space16, paddingVertical: spacing.space8 },
  header: { gap: spacing.space12, paddingBottom: spacing.space12 },
  heading: { paddingTop: spacing.space8 },
});

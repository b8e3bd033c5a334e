import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { OutlinedCard } from '../../../components/common/OutlinedCard';
import { ThemedText } from '../../../components/common/ThemedText';
import { useShareActions } from '../../../components/sharing/useShareActions';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';
import { spacing } from '../../../styles/tokens';

export function OwnHandleCard() {
  const navigation = useNavigation();
  const handle = useAppSelector(selectCurrentUser)?.handle;
  const isLargeText = useIsLargeText();
  const { shareHandle } = useShareActions();

  if (handle === undefined) {
    return null;
  }

  return (
    <OutlinedCard style={styles.card}>
      <View style={isLargeText ? styles.fullWidthText : styles.inlineText}>
        <ThemedText color="fgSecondary" variant="captionMedium">
          Your handle
        </ThemedText>
        <ThemedText adjustsFontSizeToFit numberOfLines={1} variant="headingSmall">
          @{handle}
        </ThemedText>
      </View>
      <CircleIconButton
        icon="pencil-outline"
        label="Change your handle"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <CircleIconButton
        icon="export-variant"
        label="Share your handle"
        onPress={() => void shareHandle(handle)}
        variant="tinted"
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.space8,
    marginHorizontal: spacing.space16,
    marginTop: spacing.space8,
    padding: 10,
    paddingLeft: spacing.space16,
  },
  inlineText: { flex: 1 },
  fullWidthText: { width: '100%' },
});

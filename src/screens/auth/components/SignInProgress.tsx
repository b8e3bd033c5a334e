import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../../components/common/Spinner';
import { ThemedText } from '../../../components/common/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/tokens';

const MESSAGE = 'Signing you in…';

export function SignInProgress() {
  useAnnouncement(MESSAGE);
  return (
    <View style={styles.screen}>
      <Spinner color="accentFg" size="large" />
      <ThemedText role="heading" variant="headingMedium">
        {MESSAGE}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, gap: spacing.space16, justifyContent: 'center' },
});

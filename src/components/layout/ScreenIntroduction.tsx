import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Hue } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

export interface ScreenIntroductionProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: ReactNode;
  /** Centers the content in the screen's free space. */
  isCentered?: boolean;
}

export function ScreenIntroduction({
  icon,
  hue,
  title,
  message,
  isCentered = false,
}: ScreenIntroductionProps) {
  const textStyle = isCentered && styles.centeredText;
  useAnnouncement(title);

  return (
    <View style={[styles.container, isCentered && styles.centeredContainer]}>
      <IconTile hue={hue} icon={icon} />
      <ThemedText role="heading" style={[styles.title, textStyle]} variant="headingLarge">
        {title}
      </ThemedText>
      <ThemedText color="fgSecondary" style={textStyle}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.space8, marginBottom: spacing.space4, marginTop: spacing.space8 },
  centeredContainer: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.space16,
  },
  title: { marginTop: spacing.space8 },
  centeredText: { maxWidth: '100%', textAlign: 'center' },
});

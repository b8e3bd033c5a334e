import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/common/Icon';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { FORM_OVERLAP, MapIllustration } from './MapIllustration';

interface AuthScaffoldProps {
  title: string;
  titleVariant: 'displayLarge' | 'headingLarge';
  /** The link between Sign-in and Sign-up. */
  footerLink: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthScaffold({ title, titleVariant, footerLink, children }: AuthScaffoldProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
      >
        <MapIllustration />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.titleRow}>
            <View style={styles.logo}>
              <Icon color="fgOnAccent" name="map-marker-star" size={26} />
            </View>
            <ThemedText role="heading" style={styles.title} variant={titleVariant}>
              {title}
            </ThemedText>
          </View>
          <ThemedText color="fgSecondary" style={styles.tagline}>
            Every place you love, on one map.
          </ThemedText>
          {children}
          <View style={styles.footer}>
            <ThemedText color="fgSecondary" variant="paragraphLarge">
              {footerLink.question}
            </ThemedText>
            <TextButton label={footerLink.label} onPress={footerLink.onPress} variant="link" />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1 },
    scrollContent: { flexGrow: 1 },
    panel: {
      backgroundColor: colors.bgScreen,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
      boxShadow: `0 -1px 0 ${colors.strokeSubtle}`,
      marginTop: -FORM_OVERLAP,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space24,
    },
    titleRow: { alignItems: 'center', flexDirection: 'row', gap: 10 },
    logo: {
      alignItems: 'center',
      backgroundColor: colors.accentFill,
      borderRadius: radii.radius12,
      height: 40,
      justifyContent: 'center',
      width: 40,
    },
    title: { flexShrink: 1 },
    tagline: { marginBottom: spacing.space24, marginTop: spacing.space8 },
    footer: {
      alignItems: 'center',
      columnGap: spacing.space4,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      paddingTop: spacing.space12,
    },
  });

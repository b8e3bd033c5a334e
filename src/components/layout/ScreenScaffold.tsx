import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenScaffoldProps extends ScreenHeaderProps {
  subheader?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  /** Wraps `children` in a padded ScrollView. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenScaffold({
  subheader,
  banner,
  footer,
  isScrollable = false,
  children,
  ...headerProps
}: ScreenScaffoldProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    // The tab bar already covers the bottom inset.
    paddingBottom: headerProps.variant === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.body, safeAreaStyle]}>
        <ScreenHeader {...headerProps} />
        {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
        {banner}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1 },
    body: { flex: 1 },
    subheader: { paddingHorizontal: spacing.space16, paddingVertical: spacing.space4 },
    scrollContent: {
      flexGrow: 1,
      gap: spacing.space12,
      padding: spacing.space16,
      paddingTop: spacing.space8,
    },
    footer: {
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
    },
  });

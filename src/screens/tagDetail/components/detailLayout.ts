import { StyleSheet } from 'react-native';
import type { Theme } from '../../../styles/theme';

export const PHOTO_HEADER_HEIGHT = 300;
export const PANEL_OVERLAP = 28;

/** The styles that the loaded screen and its skeleton share. */
export const buildDetailStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1 },
    panel: {
      backgroundColor: colors.bgScreen,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
      gap: spacing.space12,
      marginTop: -PANEL_OVERLAP,
      padding: spacing.space16,
      paddingTop: 20,
    },
  });

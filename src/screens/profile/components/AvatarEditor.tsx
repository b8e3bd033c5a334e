import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../../api/generated';
import { RequestErrorBanner } from '../../../components/account/RequestErrorBanner';
import { Icon } from '../../../components/common/Icon';
import { type MenuItem, PopupMenu } from '../../../components/common/PopupMenu';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { Spinner } from '../../../components/common/Spinner';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { ThemedText } from '../../../components/common/ThemedText';
import { UserAvatar } from '../../../components/common/UserAvatar';
import { useServices } from '../../../services/ServicesContext';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { useAvatarEditing } from '../hooks/useAvatarEditing';

interface AvatarEditorProps {
  user: UserSummary;
}

export function AvatarEditor({ user }: AvatarEditorProps) {
  const styles = useThemedStyles(buildStyles);
  const { links } = useServices();
  const { changeAvatar, removeAvatar, isPending, isPermissionDenied, error } = useAvatarEditing();
  const anchorRef = useRef<View>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const menuItems: MenuItem[] = [
    { icon: 'camera-outline', label: 'Take photo', onPress: () => changeAvatar('camera') },
    { icon: 'image-outline', label: 'Choose from library', onPress: () => changeAvatar('library') },
  ];
  if (user.avatarUrl !== null) {
    menuItems.push({
      icon: 'trash-can-outline',
      isDestructive: true,
      label: 'Remove photo',
      onPress: removeAvatar,
    });
  }

  return (
    <>
      <View collapsable={false} ref={anchorRef} style={styles.anchor}>
        <ScalePressable
          aria-busy={isPending}
          aria-label="Change photo"
          disabled={isPending}
          onPress={() => setIsMenuVisible(true)}
          style={styles.button}
        >
          <View>
            <UserAvatar size={112} user={user} />
            {isPending && (
              <View style={styles.progressOverlay}>
                <Spinner color="fgOnPhoto" />
              </View>
            )}
            <View style={styles.cameraBadge}>
              <Icon color="fgOnAccent" name="camera" size={18} />
            </View>
          </View>
          <ThemedText color="accentFg" variant="controlMedium">
            Change photo
          </ThemedText>
        </ScalePressable>
      </View>
      <PopupMenu
        anchorRef={anchorRef}
        isVisible={isMenuVisible}
        items={menuItems}
        onClose={() => setIsMenuVisible(false)}
      />
      {isPermissionDenied && (
        <StatusBanner
          action={{ label: 'Open Settings', onPress: () => void links.openSystemSettings() }}
          hue="warning"
          icon="camera-off-outline"
          isStacked
          title="Allow access to add your photo"
        />
      )}
      <RequestErrorBanner defaultTitle="Couldn't update your photo" error={error} />
    </>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    anchor: { alignSelf: 'center', marginVertical: spacing.space12 },
    button: { alignItems: 'center', gap: spacing.space12, minWidth: 210 },
    progressOverlay: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.bgPhotoOverlay,
      borderRadius: radii.radiusFull,
      justifyContent: 'center',
    },
    cameraBadge: {
      alignItems: 'center',
      backgroundColor: colors.accentFill,
      borderColor: colors.bgScreen,
      borderRadius: radii.radiusFull,
      borderWidth: 3,
      bottom: -2,
      height: 40,
      justifyContent: 'center',
      position: 'absolute',
      right: -2,
      width: 40,
    },
  });

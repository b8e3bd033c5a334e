import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../api/generated';
import { CATEGORIES } from '../../domain/taxonomy';
import { useTheme } from '../../styles/ThemeProvider';
import type { Hue } from '../../styles/colors';
import { PhotoImage } from './PhotoImage';
import { ThemedText } from './ThemedText';

interface UserAvatarProps {
  user: UserSummary;
  size: number;
}

function getInitials(name: string, maxCount: number): string {
  const words = name.trim().split(/\s+/).slice(0, maxCount);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

function getUserHue(userId: string): Hue {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CATEGORIES[checksum % CATEGORIES.length] ?? 'accent';
}

export function UserAvatar({ user, size }: UserAvatarProps) {
  const { colors } = useTheme();
  const hue = getUserHue(user.id);
  const circleStyle = { borderRadius: size / 2, height: size, width: size };
  const fontSize = Math.max(11, Math.round(size * 0.36));

  const initials = (
    <View
      aria-hidden
      style={[styles.initials, circleStyle, { backgroundColor: colors[`${hue}Bg`] }]}
    >
      <ThemedText
        allowFontScaling={false}
        color={`${hue}Fg`}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
        variant="headingSmall"
      >
        {getInitials(user.displayName || user.handle, size < 32 ? 1 : 2)}
      </ThemedText>
    </View>
  );

  if (user.avatarUrl === null) {
    return initials;
  }
  return <PhotoImage fallback={initials} source={{ url: user.avatarUrl }} style={circleStyle} />;
}

const styles = StyleSheet.create({ initials: { alignItems: 'center', justifyContent: 'center' } });

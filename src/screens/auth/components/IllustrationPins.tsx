import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { StarRating } from '../../../components/common/StarRating';
import { PinBadge } from '../../../components/map/PinBadge';
import { PinShape } from '../../../components/map/PinShape';
import { VISIT_STATUS_APPEARANCE } from '../../../components/tags/tagAppearance';
import type { ColorToken, Hue } from '../../../styles/colors';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const FULL_SIZE_HEIGHT = 190;
const MIN_HEIGHT = 96;
const MIN_SCALE = 0.62;
const MAIN_PIN_DIAMETER = 82;
const HALO_WIDTH = 16;

interface DecorativePin {
  icon: IconName;
  fillColor: ColorToken;
  diameter: number;
  position: ViewStyle;
  badge?: { icon: IconName; hue: Hue };
}

const DECORATIVE_PINS: DecorativePin[] = [
  {
    icon: 'pizza',
    fillColor: 'restaurantFg',
    diameter: 58,
    position: { left: '7%', top: '10%' },
    badge: VISIT_STATUS_APPEARANCE.visited,
  },
  {
    icon: 'palm-tree',
    fillColor: 'placeFg',
    diameter: 56,
    position: { right: '8%', top: '4%' },
    badge: VISIT_STATUS_APPEARANCE.planned,
  },
  { icon: 'coffee', fillColor: 'warningFg', diameter: 48, position: { bottom: '8%', left: '18%' } },
  {
    icon: 'castle',
    fillColor: 'historicalFg',
    diameter: 56,
    position: { bottom: '10%', right: '14%' },
  },
];

export function IllustrationPins() {
  const styles = useThemedStyles(buildStyles);
  const [height, setHeight] = useState(FULL_SIZE_HEIGHT);
  const isFullSize = height >= FULL_SIZE_HEIGHT;
  const scale = isFullSize ? 1 : Math.max(height / FULL_SIZE_HEIGHT, MIN_SCALE);
  const mainDiameter = MAIN_PIN_DIAMETER * scale;

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, height < MIN_HEIGHT && styles.hiddenArea]}
    >
      {DECORATIVE_PINS.map(({ icon, fillColor, diameter, position, badge }) => (
        <View key={icon} style={[styles.pin, position]}>
          <PinShape diameter={diameter * scale} fillColor={fillColor}>
            <Icon color="fgInverse" name={icon} size={(diameter * scale) / 2} />
          </PinShape>
          {isFullSize && badge && (
            <View style={styles.badgeAnchor}>
              <PinBadge
                corner="topRight"
                fillColor={`${badge.hue}Bg`}
                icon={badge.icon}
                iconColor={`${badge.hue}Fg`}
              />
            </View>
          )}
        </View>
      ))}
      <View
        style={[styles.halo, styles.outerHalo, { width: mainDiameter + 4 * HALO_WIDTH * scale }]}
      />
      <View style={[styles.halo, { width: mainDiameter + 2 * HALO_WIDTH * scale }]} />
      <PinShape diameter={mainDiameter} fillColor="accentFill">
        <Icon color="fgOnAccent" name="eiffel-tower" size={mainDiameter * 0.62} />
      </PinShape>
      {isFullSize && (
        <View style={styles.ratingPill}>
          <StarRating rating={5} />
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    area: { alignItems: 'center', flex: 1, justifyContent: 'center' },
    hiddenArea: { opacity: 0 },
    badgeAnchor: { position: 'absolute', right: 3, top: 3 },
    pin: { position: 'absolute' },
    halo: {
      aspectRatio: 1,
      backgroundColor: colors.accentHalo,
      borderRadius: radii.radiusFull,
      position: 'absolute',
    },
    outerHalo: { opacity: 0.6 },
    ratingPill: {
      ...elevations.elevation2,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radiusFull,
      paddingHorizontal: spacing.space12,
      paddingVertical: 6,
      position: 'absolute',
      transform: [{ translateY: -MAIN_PIN_DIAMETER / 2 - spacing.space24 }],
    },
  });

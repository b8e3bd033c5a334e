import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '../../api/generated';
import type { SyncState } from '../../domain/tag';
import { Icon } from '../common/Icon';
import {
  CATEGORY_APPEARANCE,
  SYNC_STATE_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from '../tags/tagAppearance';
import { PinBadge } from './PinBadge';
import { getPinSize, PinShape } from './PinShape';

export const PIN_DIAMETERS = { glyph: 38, photo: 52, selectedGlyph: 52, selectedPhoto: 68 };

interface TagPinProps {
  category: Category;
  /** An image that fills the circle in place of the category's glyph. */
  photo?: ReactNode;
  diameter?: number;
  isSelected?: boolean;
  isPlanned?: boolean;
  syncState?: SyncState;
}

export function TagPin({
  category,
  photo,
  diameter = photo ? PIN_DIAMETERS.photo : PIN_DIAMETERS.glyph,
  isSelected = false,
  isPlanned = false,
  syncState = 'synced',
}: TagPinProps) {
  const { icon, hue } = CATEGORY_APPEARANCE[category];
  return (
    <View style={getPinSize(diameter)}>
      <PinShape
        diameter={diameter}
        fillColor={photo ? 'bgPlaceholder' : `${hue}Fg`}
        isSelected={isSelected}
      >
        {photo || <Icon name={icon} size={Math.round(diameter * 0.47)} color="fgInverse" />}
      </PinShape>
      {photo && (
        <PinBadge corner="bottomRight" icon={icon} iconColor="fgInverse" fillColor={`${hue}Fg`} />
      )}
      {isPlanned && (
        <PinBadge
          corner="topRight"
          icon={VISIT_STATUS_APPEARANCE.planned.icon}
          iconColor="warningFg"
          fillColor="warningBg"
        />
      )}
      {syncState !== 'synced' && (
        <PinBadge
          corner="topLeft"
          icon={SYNC_STATE_APPEARANCE[syncState].icon}
          iconColor="fgInverse"
          fillColor={syncState === 'failed' ? 'dangerFg' : 'bgInverse'}
        />
      )}
    </View>
  );
}

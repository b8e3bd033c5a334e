import { useRef, useState } from 'react';
import { View } from 'react-native';
import { CircleIconButton } from './CircleIconButton';
import { type MenuItem, PopupMenu } from './PopupMenu';

interface OverflowMenuProps {
  items: MenuItem[];
  label?: string;
  variant?: 'plain' | 'elevated' | 'inset';
}

export function OverflowMenu({
  items,
  label = 'More options',
  variant = 'plain',
}: OverflowMenuProps) {
  const anchorRef = useRef<View>(null);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View collapsable={false} ref={anchorRef}>
      <CircleIconButton
        icon="dots-horizontal"
        label={label}
        onPress={() => setIsVisible(true)}
        variant={variant}
      />
      <PopupMenu
        anchorRef={anchorRef}
        isVisible={isVisible}
        items={items}
        onClose={() => setIsVisible(false)}
      />
    </View>
  );
}

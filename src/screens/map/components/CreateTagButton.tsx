import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { useTheme } from '../../../styles/ThemeProvider';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';

interface CreateTagButtonProps {
  onPress: () => void;
}

export function CreateTagButton({ onPress }: CreateTagButtonProps) {
  const isNarrow = useIsNarrowScreen();
  const { boxShadow } = useTheme().elevations.elevation2;
  return (
    <CircleIconButton
      icon="plus"
      label="Tag a place"
      variant="accent"
      size={isNarrow ? 44 : 56}
      style={{ boxShadow }}
      onPress={onPress}
    />
  );
}

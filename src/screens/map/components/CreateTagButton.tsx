import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTheme } from '../../../styles/ThemeProvider';

interface CreateTagButtonProps {
  onPress: () => void;
}

export function CreateTagButton({ onPress }: CreateTagButtonProps) {
  const isNarrow = useIsNarrowWindow();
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

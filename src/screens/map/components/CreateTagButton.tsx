import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { useTheme } from '../../../styles/ThemeProvider';

interface CreateTagButtonProps {
  onPress: () => void;
}

export function CreateTagButton({ onPress }: CreateTagButtonProps) {
  const { boxShadow } = useTheme().elevations.elevation2;
  return (
    <CircleIconButton
      icon="plus"
      label="Tag a place"
      variant="accent"
      size={56}
      style={{ boxShadow }}
      onPress={onPress}
    />
  );
}

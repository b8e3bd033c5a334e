import { TextButton } from '../../../components/common/TextButton';
import { useAppSelector } from '../../../store/hooks';
import { selectSessionStatus } from '../../../store/sessionSlice';

interface CloseLinkButtonProps {
  onPress: () => void;
}

export function CloseLinkButton({ onPress }: CloseLinkButtonProps) {
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  return (
    <TextButton
      label={isSignedIn ? 'Back to Pinfolio' : 'Back to sign in'}
      onPress={onPress}
      variant="plain"
    />
  );
}

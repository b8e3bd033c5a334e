import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { TextButton } from '../common/TextButton';

interface ForgotPasswordButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ForgotPasswordButton(buttonProps: ForgotPasswordButtonProps) {
  return (
    <TextButton
      {...buttonProps}
      isCompact
      label="Forgot password?"
      style={styles.button}
      variant="link"
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    marginBottom: -spacing.space4,
    marginRight: spacing.space4,
    marginTop: -spacing.space8,
  },
});

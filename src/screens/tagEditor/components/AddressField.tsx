import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { LabeledTextField } from '../../../components/common/LabeledTextField';
import { PositionFailureNotice } from '../../../components/location/PositionFailureNotice';
import { type AddressSuggestion, getSuggestedPosition } from '../../../domain/addressSuggestions';
import type { TagFormValues } from '../../../domain/tagForm';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAddressSuggestions } from '../hooks/useAddressSuggestions';
import { useCurrentAddress } from '../hooks/useCurrentAddress';
import { AddressSuggestionList } from './AddressSuggestionList';

interface AddressFieldProps {
  /** Hides the suggestions. Dismissing the keyboard does not, since it uncovers more of them. */
  isOtherFieldFocused: boolean;
}

export function AddressField({ isOtherFieldFocused }: AddressFieldProps) {
  const { control, setValue } = useFormContext<TagFormValues>();
  const { field, fieldState } = useController({ control, name: 'address' });
  const position = useWatch({ control, name: 'position' });
  const [typedText, setTypedText] = useState('');
  const { suggestions, isOffline } = useAddressSuggestions(
    isOtherFieldFocused ? '' : typedText,
    position,
  );
  const { positionRequest, lookupStatus, dismissFailure } = useCurrentAddress();
  const offlineHint = isOffline || lookupStatus === 'offline' ? "You're offline" : undefined;
  useAnnouncement(offlineHint);

  function changeText(text: string) {
    field.onChange(text);
    setTypedText(text);
    dismissFailure();
  }

  function selectSuggestion(suggestion: AddressSuggestion) {
    field.onChange(suggestion.address);
    setValue('position', getSuggestedPosition(suggestion, position), { shouldValidate: true });
    setTypedText('');
    Keyboard.dismiss();
  }

  function requestCurrentAddress() {
    setTypedText('');
    positionRequest.requestPosition();
  }

  return (
    <>
      <LabeledTextField
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        errorMessage={fieldState.error?.message}
        hint={offlineHint}
        label="Address"
        onChangeText={changeText}
        onSubmitEditing={() => setTypedText('')}
        placeholder="Street, area or town"
        ref={field.ref}
        trailing={
          <CircleIconButton
            icon="crosshairs-gps"
            isBusy={positionRequest.status === 'locating' || lookupStatus === 'loading'}
            label="Use my location"
            onPress={requestCurrentAddress}
            size={40}
            variant="tinted"
          />
        }
        value={field.value}
      />
      {suggestions.length > 0 && (
        <AddressSuggestionList onSelect={selectSuggestion} suggestions={suggestions} />
      )}
      <PositionFailureNotice request={positionRequest} />
    </>
  );
}

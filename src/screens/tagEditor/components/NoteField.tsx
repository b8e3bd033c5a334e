import { useFormContext, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { FormTextField } from '../../../components/common/FormTextField';
import { MAX_NOTE_LENGTH, type TagFormValues } from '../../../domain/tagForm';
import { countCharacters } from '../../../domain/text';
import { typography } from '../../../styles/tokens';

const MAX_VISIBLE_LINE_COUNT = 8;
const COUNTER_THRESHOLD = 900;

export function NoteField() {
  const { control } = useFormContext<TagFormValues>();
  const { fontScale } = useWindowDimensions();
  const characterCount = countCharacters(useWatch({ control, name: 'note' }));
  const { lineHeight } = typography.paragraphLarge;

  return (
    <FormTextField
      control={control}
      counter={
        characterCount >= COUNTER_THRESHOLD ? `${characterCount} / ${MAX_NOTE_LENGTH}` : undefined
      }
      label="Note"
      multiline
      name="note"
      placeholder="What should you remember?"
      style={{ lineHeight, maxHeight: MAX_VISIBLE_LINE_COUNT * lineHeight * fontScale }}
    />
  );
}

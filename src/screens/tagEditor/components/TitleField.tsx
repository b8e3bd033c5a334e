import { useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/common/FormTextField';
import { MAX_TITLE_LENGTH, type TagFormValues } from '../../../domain/tagForm';
import { countCharacters } from '../../../domain/text';

export function TitleField() {
  const { control } = useFormContext<TagFormValues>();
  const title = useWatch({ control, name: 'title' });
  return (
    <FormTextField
      autoCapitalize="words"
      control={control}
      counter={`${countCharacters(title)} / ${MAX_TITLE_LENGTH}`}
      enterKeyHint="done"
      label="Title"
      name="title"
      placeholder="Name this place"
    />
  );
}

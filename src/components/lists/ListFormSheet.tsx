import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { ListFields } from '../../domain/list';
import { listFormSchema, type ListFormValues, MAX_LIST_NAME_LENGTH } from '../../domain/listForm';
import { countCharacters } from '../../domain/text';
import { FormTextField } from '../common/FormTextField';
import { TextButton } from '../common/TextButton';
import { VisibilityOptions } from '../common/VisibilityOptions';
import { FormSheet } from '../forms/FormSheet';

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  /** A field follows its value here until the user edits it, so a concurrent edit is not undone. */
  values: ListFormValues;
  hasVisibilityOptions?: boolean;
  onSubmit: (fields: ListFields) => Promise<void>;
  onClose: () => void;
}

export function ListFormSheet({
  title,
  submitLabel,
  values,
  hasVisibilityOptions = false,
  onSubmit,
  onClose,
}: ListFormSheetProps) {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(listFormSchema),
    values,
  });
  const name = useWatch({ control, name: 'name' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const submitForm = handleSubmit(onSubmit);

  return (
    <FormSheet
      footer={
        <TextButton
          isBusy={formState.isSubmitting}
          label={submitLabel}
          onPress={() => void submitForm()}
        />
      }
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      title={title}
    >
      <FormTextField
        autoFocus
        control={control}
        counter={`${countCharacters(name)} / ${MAX_LIST_NAME_LENGTH}`}
        enterKeyHint="next"
        label="Name"
        name="name"
        onSubmitEditing={() => setFocus('description')}
        placeholder="Weekend in Rome"
        submitBehavior="submit"
      />
      <FormTextField
        control={control}
        label="Description"
        multiline
        name="description"
        placeholder="Optional"
      />
      {hasVisibilityOptions && (
        <VisibilityOptions onSelect={visibilityField.onChange} value={visibilityField.value} />
      )}
    </FormSheet>
  );
}

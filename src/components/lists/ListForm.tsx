import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { ListFields } from '../../domain/list';
import { listFormSchema, type ListFormValues, MAX_LIST_NAME_LENGTH } from '../../domain/listForm';
import { countCharacters } from '../../domain/text';
import { FormTextField } from '../common/FormTextField';
import { TextButton } from '../common/TextButton';
import { VisibilityOptions } from '../common/VisibilityOptions';

interface ListFormProps {
  initialValues: ListFormValues;
  hasVisibilityOptions?: boolean;
  submitLabel: string;
  onSubmit: (fields: ListFields) => Promise<void>;
}

export function ListForm({
  initialValues,
  hasVisibilityOptions = false,
  submitLabel,
  onSubmit,
}: ListFormProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(listFormSchema),
    defaultValues: initialValues,
  });
  const name = useWatch({ control, name: 'name' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const submitForm = () => void handleSubmit(onSubmit)();

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        counter={`${countCharacters(name)} / ${MAX_LIST_NAME_LENGTH}`}
        label="Name"
        name="name"
        placeholder="Weekend in Rome"
        returnKeyType="done"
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
      <TextButton isBusy={formState.isSubmitting} label={submitLabel} onPress={submitForm} />
    </>
  );
}

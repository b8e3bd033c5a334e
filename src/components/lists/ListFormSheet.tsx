import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { ListFields } from '../../domain/list';
import { listFormSchema, type ListFormValues, MAX_LIST_NAME_LENGTH } from '../../domain/listForm';
import { countCharacters } from '../../domain/text';
import type { AppThunk } from '../../store/storeTypes';
import { FormTextField } from '../common/FormTextField';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import { TextButton } from '../common/TextButton';
import { VisibilityOptions } from '../common/VisibilityOptions';
import { useListWrite } from './useListWrite';

interface ListFormSheetProps<Result> {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  values: ListFormValues;
  hasVisibilityOptions?: boolean;
  buildWrite: (fields: ListFields) => AppThunk<Promise<Result>>;
  onSaved?: (result: Result) => void;
  onClose: () => void;
}

/** The form outlives the sheet, so typed text is still there after an accidental dismissal. */
export function ListFormSheet<Result>({
  isVisible,
  title,
  submitLabel,
  values,
  hasVisibilityOptions = false,
  buildWrite,
  onSaved,
  onClose,
}: ListFormSheetProps<Result>) {
  const runListWrite = useListWrite();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(listFormSchema),
    values,
  });
  const name = useWatch({ control, name: 'name' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });

  const submitForm = handleSubmit(fields =>
    runListWrite(buildWrite(fields), result => {
      reset();
      onClose();
      onSaved?.(result);
    }),
  );

  return (
    <ModalBottomSheet
      footer={
        <TextButton
          isBusy={formState.isSubmitting}
          label={submitLabel}
          onPress={() => void submitForm()}
        />
      }
      isVisible={isVisible}
      onClose={onClose}
      title={title}
    >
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
    </ModalBottomSheet>
  );
}

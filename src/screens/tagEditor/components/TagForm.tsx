import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { DiscardChangesDialog } from '../../../components/forms/DiscardChangesDialog';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import { type TagFormValues, tagFormSchema } from '../../../domain/tagForm';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { useDraftLifecycle } from '../hooks/useDraftLifecycle';
import { useFieldScrolling, VALIDATED_FIELD_NAMES } from '../hooks/useFieldScrolling';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { useTagSaving } from '../hooks/useTagSaving';
import type { TagDraft } from '../tagDraft';
import { AddressField } from './AddressField';
import { CategoryField } from './CategoryField';
import { DeleteTagButton } from './DeleteTagButton';
import { LabelsField } from './LabelsField';
import { NoteField } from './NoteField';
import { PhotoStrip } from './PhotoStrip';
import { PositionField } from './PositionField';
import { RatingField } from './RatingField';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SharingFields } from './SharingFields';
import { TitleField } from './TitleField';
import { VisitStatusField } from './VisitStatusField';

interface TagFormProps {
  draft: TagDraft;
}

export function TagForm({ draft }: TagFormProps) {
  const styles = useThemedStyles(buildStyles);
  const form = useForm({ defaultValues: draft.values, resolver: zodResolver(tagFormSchema) });
  const { closeEditor, isDiscardDialogVisible, confirmDiscard, cancelDiscard } = useDraftLifecycle(
    form,
    draft,
  );
  const { saveFailure, saveTag } = useTagSaving(draft, closeEditor);
  const { scrollViewRef, lastFocusedField, buildWrapperProps, scrollToField } = useFieldScrolling();
  const [isSaveRequested, setIsSaveRequested] = useState(false);
  const photoImport = usePhotoImport({
    onSuccess: photo => form.setValue('photos', [...form.getValues('photos'), photo]),
    // The editor stays open, so that the user notices the missing photo.
    onFailure: () => setIsSaveRequested(false),
  });
  const hasPendingPhotos = photoImport.pendingCount > 0;

  function scrollToFirstError(errors: FieldErrors<TagFormValues>) {
    scrollToField(VALIDATED_FIELD_NAMES.find(fieldName => errors[fieldName]) ?? 'title');
  }

  // A requested save waits for the photos that are being resized.
  const submitForm = useEffectEvent(() => form.handleSubmit(saveTag, scrollToFirstError)());
  useEffect(() => {
    if (isSaveRequested && !hasPendingPhotos) {
      setIsSaveRequested(false);
      void submitForm();
    }
  }, [isSaveRequested, hasPendingPhotos]);

  return (
    <ScreenScaffold
      banner={saveFailure && <SaveFailureBanner failure={saveFailure} />}
      headerRight={
        <TextButton
          isBusy={isSaveRequested && hasPendingPhotos}
          isCompact
          label="Save"
          onPress={() => setIsSaveRequested(true)}
        />
      }
      title={draft.isNewTag ? 'New tag' : 'Edit tag'}
      variant="modal"
    >
      <FormProvider {...form}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          ref={scrollViewRef}
        >
          <PhotoStrip photoImport={photoImport} tagId={draft.tagId} />
          <View {...buildWrapperProps('title')}>
            <TitleField />
          </View>
          <View {...buildWrapperProps('address')}>
            <AddressField
              isOtherFieldFocused={lastFocusedField !== null && lastFocusedField !== 'address'}
            />
          </View>
          <View {...buildWrapperProps('position')}>
            <PositionField />
          </View>
          <VisitStatusField />
          <RatingField />
          <CategoryField />
          <View {...buildWrapperProps('labels')}>
            <LabelsField />
          </View>
          <View {...buildWrapperProps('note')}>
            <NoteField />
          </View>
          <SharingFields />
          {!draft.isNewTag && <DeleteTagButton onLeave={closeEditor} tagId={draft.tagId} />}
        </ScrollView>
      </FormProvider>
      <DiscardChangesDialog
        isVisible={isDiscardDialogVisible}
        onCancel={cancelDiscard}
        onDiscard={confirmDiscard}
      />
    </ScreenScaffold>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.space12, padding: spacing.space16, paddingTop: spacing.space8 },
  });

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getFailureMessage } from '../../api/failureMessages';
import { useCreateReportMutation } from '../../api/moderationApi';
import {
  reportFormSchema,
  type ReportFormValues,
  type ReportTarget,
} from '../../domain/reportForm';
import { spacing } from '../../styles/tokens';
import { FieldError } from '../common/FieldError';
import { FormTextField } from '../common/FormTextField';
import type { IconName } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { StatusBanner } from '../common/StatusBanner';
import { TextButton } from '../common/TextButton';
import { useToast } from '../common/ToastProvider';
import { FormSheet } from '../forms/FormSheet';

const REASON_OPTIONS: { reason: ReportFormValues['reason']; title: string; icon: IconName }[] = [
  { reason: 'spam', title: 'Spam', icon: 'bullhorn-outline' },
  { reason: 'offensive', title: 'Offensive content', icon: 'eye-off-outline' },
  { reason: 'wrongLocation', title: 'Wrong or private location', icon: 'map-marker-alert-outline' },
  { reason: 'other', title: 'Something else', icon: 'dots-horizontal' },
];

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target: { targetId, targetType }, onClose }: ReportSheetProps) {
  const [createReport, { error, isError, isLoading }] = useCreateReportMutation();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField, fieldState: reasonState } = useController({
    control,
    name: 'reason',
  });

  const sendReport = handleSubmit(async values => {
    const result = await createReport({ targetId, targetType, ...values });
    if (!result.error) {
      onClose();
      showToast('Report sent');
    }
  });

  return (
    <FormSheet
      hasChanges={formState.dirtyFields.note === true}
      onClose={onClose}
      title="Why are you reporting this?"
    >
      <View aria-label="Reason" role="radiogroup" style={styles.reasons}>
        {REASON_OPTIONS.map(({ reason, title, icon }) => (
          <OptionRow
            icon={icon}
            isSelected={reason === reasonField.value}
            key={reason}
            onPress={() => reasonField.onChange(reason)}
            title={title}
          />
        ))}
      </View>
      {reasonState.error?.message !== undefined && (
        <FieldError message={reasonState.error.message} />
      )}
      <FormTextField control={control} label="Note (optional)" multiline name="note" />
      {isError && (
        <StatusBanner
          hue="danger"
          icon="alert-circle"
          title={getFailureMessage(error, "Couldn't send your report")}
        />
      )}
      <TextButton isBusy={isLoading} label="Send report" onPress={() => void sendReport()} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ reasons: { gap: spacing.space8 } });

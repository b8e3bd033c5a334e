import { getFailureMessage } from '../../../api/failureMessages';
import type { Visibility } from '../../../api/generated';
import { useConfirmImportMutation, useGetImportQuery } from '../../../api/importsApi';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { TextButton } from '../../../components/common/TextButton';

interface ConfirmImportButtonProps {
  importId: string;
  visibility: Visibility;
  label: string;
}

export function ConfirmImportButton({ importId, visibility, label }: ConfirmImportButtonProps) {
  const [confirmImport, { error, isLoading }] = useConfirmImportMutation();
  const { isFetching } = useGetImportQuery(importId);

  return (
    <>
      {error && (
        <StatusBanner
          hue="danger"
          icon="alert-circle"
          title={getFailureMessage(error, "Couldn't start the import")}
        />
      )}
      <TextButton
        isBusy={isLoading || isFetching}
        label={label}
        onPress={() => void confirmImport({ importId, visibility })}
      />
    </>
  );
}

import type { ListWithTags } from '../../../api/listsApi';
import { ConfirmationDialog } from '../../../components/common/ConfirmationDialog';
import { TextButton } from '../../../components/common/TextButton';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { formatQuantity } from '../../../domain/formatting';
import { findLessVisibleTags } from '../../../domain/listContents';
import { setTagFields } from '../../../sync/tagWrites';

interface LessVisibleTagsDialogProps extends ListWithTags {
  isSharing: boolean;
  /** Called after the user has changed their tags, or has chosen to share without a change. */
  onContinue: () => void;
  onCancel: () => void;
}

export function LessVisibleTagsDialog({
  list,
  tags,
  isSharing,
  onContinue,
  onCancel,
}: LessVisibleTagsDialogProps) {
  const runLocalWrite = useLocalWrite();
  const lessVisibleTags = findLessVisibleTags(tags, list.visibility);
  const ownTagIds = lessVisibleTags.filter(tag => tag.ownerId === list.ownerId).map(tag => tag.id);
  const savedTagCount = lessVisibleTags.length - ownTagIds.length;

  const explanation = 'People who open this list only see the places that are shared with them.';
  const savedTagsNotice = `Only the owner can change the ${formatQuantity(savedTagCount, 'tag')} that you saved.`;
  const dialogProps = {
    isVisible: true,
    isDestructive: false,
    title: `${formatQuantity(lessVisibleTags.length, 'place is', 'places are')} more private than this list`,
    message: savedTagCount > 0 ? `${explanation} ${savedTagsNotice}` : explanation,
    cancelLabel: isSharing ? 'Cancel' : "Don't change tags",
    onCancel,
  };

  function changeOwnTags() {
    void runLocalWrite(setTagFields(ownTagIds, { visibility: list.visibility }), onContinue);
  }

  if (ownTagIds.length === 0) {
    return (
      <ConfirmationDialog {...dialogProps} confirmLabel="Share as is" onConfirm={onContinue} />
    );
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      confirmLabel={`Change ${formatQuantity(ownTagIds.length, 'tag')} to ${VISIBILITY_APPEARANCE[list.visibility].label}`}
      onConfirm={changeOwnTags}
    >
      {isSharing && <TextButton label="Share as is" onPress={onContinue} variant="secondary" />}
    </ConfirmationDialog>
  );
}

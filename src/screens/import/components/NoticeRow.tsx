import { useState } from 'react';
import type { ImportNoticeCode } from '../../../api/generated';
import { ModalBottomSheet } from '../../../components/common/ModalBottomSheet';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatNoticeTitle, NOTICE_DESCRIPTIONS } from '../noticeDescriptions';
import { SubjectList } from './SubjectList';

interface NoticeRowProps {
  code: ImportNoticeCode;
  subjects: string[];
  isPreview: boolean;
}

/** Counts the notices with one code, and opens a sheet that names their subjects. */
export function NoticeRow({ code, subjects, isPreview }: NoticeRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, explanation } = NOTICE_DESCRIPTIONS[code];
  const title = formatNoticeTitle(code, subjects.length, isPreview);

  return (
    <>
      <PreferenceRow icon={icon} onPress={() => setIsSheetVisible(true)} title={title} />
      <ModalBottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
      >
        <ThemedText color="fgSecondary">{explanation}</ThemedText>
        <SubjectList subjects={subjects} />
      </ModalBottomSheet>
    </>
  );
}

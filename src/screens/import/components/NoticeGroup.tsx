import type { ImportDetail } from '../../../api/generated';
import { zImportNoticeCode } from '../../../api/generated/zod.gen';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { NoticeRow } from './NoticeRow';

interface NoticeGroupProps {
  importDetail: ImportDetail;
}

export function NoticeGroup({ importDetail: { notices, status } }: NoticeGroupProps) {
  if (notices.length === 0) {
    return null;
  }
  return (
    <PreferenceGroup>
      {zImportNoticeCode.options.map(code => {
        const subjects = notices
          .filter(notice => notice.code === code)
          .map(({ subject }) => subject);
        return (
          subjects.length > 0 && (
            <NoticeRow
              key={code}
              code={code}
              isPreview={status === 'previewed'}
              subjects={subjects}
            />
          )
        );
      })}
    </PreferenceGroup>
  );
}

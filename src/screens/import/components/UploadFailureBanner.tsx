import type { ApiError } from '../../../api/apiErrors';
import { getFailureMessage } from '../../../api/failureMessages';
import { StatusBanner } from '../../../components/common/StatusBanner';

const CAUSE_BY_ERROR_CODE: Partial<Record<string, string>> = {
  empty_file: 'The file is empty.',
  file_too_large: "It's over the 50 MB limit, which also applies to what's inside a ZIP.",
  invalid_encoding: "It isn't UTF-8 text. If it's a spreadsheet, save it as “CSV UTF-8”.",
  malformed_file: 'It looks damaged or incomplete. Try exporting it again.',
  missing_columns: 'A spreadsheet needs columns called name, latitude and longitude.',
  too_many_places: 'It has more than 20,000 places. Split it into smaller files.',
  unsupported_format: 'Pinfolio reads GeoJSON, KML, KMZ, GPX and CSV files, or a ZIP of them.',
};

interface UploadFailureBannerProps {
  error: ApiError;
}

export function UploadFailureBanner({ error }: UploadFailureBannerProps) {
  const cause = CAUSE_BY_ERROR_CODE[error.code ?? ''];
  return (
    <StatusBanner
      hue="danger"
      icon="alert-circle"
      message={cause ?? 'Nothing was imported. Please try again.'}
      title={getFailureMessage(error, "We couldn't read that file")}
    />
  );
}

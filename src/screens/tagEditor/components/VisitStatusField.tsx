import { useController } from 'react-hook-form';
import { zVisitStatus } from '../../../api/generated/zod.gen';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { VISIT_STATUS_APPEARANCE } from '../../../components/tags/tagAppearance';
import type { TagFormValues } from '../../../domain/tagForm';

const OPTIONS = zVisitStatus.options.map(value => ({ value, ...VISIT_STATUS_APPEARANCE[value] }));

export function VisitStatusField() {
  const { field } = useController<TagFormValues, 'visitStatus'>({ name: 'visitStatus' });
  return (
    <SegmentedControl
      label="Visit status"
      onChange={field.onChange}
      options={OPTIONS}
      value={field.value}
    />
  );
}

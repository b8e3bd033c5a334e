import { z } from 'zod';
import type { ReportCreateRequest } from '../api/generated';
import { zReportCreateRequest } from '../api/generated/zod.gen';
import { buildTextSchema } from './text';

const MAX_REPORT_NOTE_LENGTH = 500;

export type ReportTarget = Pick<ReportCreateRequest, 'targetId' | 'targetType'>;

export const reportFormSchema = z.object({
  reason: z.enum(zReportCreateRequest.shape.reason.options, 'Choose a reason'),
  note: buildTextSchema('Note', MAX_REPORT_NOTE_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

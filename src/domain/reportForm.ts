import { z } from 'zod';
import type { ReportCreateRequest } from '../api/generated';
import { zReportCreateRequest } from '../api/generated/zod.gen';
import { countCharacters } from './text';

const MAX_REPORT_NOTE_LENGTH = 500;

export type ReportTarget = Pick<ReportCreateRequest, 'targetId' | 'targetType'>;

export const reportFormSchema = z.object({
  reason: z.enum(zReportCreateRequest.shape.reason.options, 'Choose a reason'),
  note: z
    .string()
    .refine(
      note => countCharacters(note) <= MAX_REPORT_NOTE_LENGTH,
      `Note must be ${MAX_REPORT_NOTE_LENGTH} characters or fewer`,
    ),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

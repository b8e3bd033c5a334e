import { isAxiosError } from 'axios';
import { z } from 'zod';
import { zErrorBody } from './generated/zod.gen';

const apiErrorSchema = z.object({
  kind: z.enum([
    // No response, a response that is not the API's, or a gateway error.
    'unreachable',
    'throttled',
    'unauthorized',
    'notFound',
    'deleted',
    'refused',
    'serverError',
    // An error that no request caused, such as a failed storage write.
    'unexpected',
  ]),
  code: z.string().nullable(),
  fieldErrors: zErrorBody.shape.fieldErrors,
});

/** A plain object, because RTK Query keeps it in the store. */
export type ApiError = z.infer<typeof apiErrorSchema>;
export type ApiErrorKind = ApiError['kind'];

const KIND_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'notFound',
  404: 'notFound',
  408: 'unreachable',
  410: 'deleted',
  429: 'throttled',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

/** Classifies `error` by its cause. An ApiError keeps its values. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.response) {
    return classifyResponse(error.response.status, error.response.data);
  }
  if (isAxiosError(error) || error instanceof z.ZodError) {
    return buildApiError('unreachable');
  }
  return apiErrorSchema.safeParse(error).data ?? buildApiError('unexpected');
}

function classifyResponse(status: number, body: unknown): ApiError {
  const errorBody = zErrorBody.safeParse(body).data;
  if (!errorBody) {
    return buildApiError('unreachable');
  }
  const kind = KIND_BY_STATUS[status] ?? (status < 500 ? 'refused' : 'serverError');
  return { kind, code: errorBody.code, fieldErrors: errorBody.fieldErrors };
}

function buildApiError(kind: ApiErrorKind): ApiError {
  return { kind, code: null, fieldErrors: {} };
}

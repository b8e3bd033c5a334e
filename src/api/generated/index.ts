// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

export { getTag, type Options } from './sdk.gen';
export type { Category, ClientOptions, ErrorBody, FieldError, GetTagData, GetTagError, GetTagErrors, GetTagResponse, GetTagResponses, Photo, Tag, UserSummary, Visibility, VisitStatus } from './types.gen';

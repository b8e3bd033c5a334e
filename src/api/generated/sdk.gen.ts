// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import type { ConfirmImportData, ConfirmImportErrors, ConfirmImportResponses, CreateBlockData, CreateBlockErrors, CreateBlockResponses, CreateFriendshipData, CreateFriendshipErrors, CreateFriendshipResponses, CreateImportData, CreateImportErrors, CreateImportResponses, CreateListData, CreateListErrors, CreateListResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateSaveData, CreateSaveErrors, CreateSaveResponses, CreateTagData, CreateTagErrors, CreateTagResponses, DeleteAvatarData, DeleteAvatarErrors, DeleteAvatarResponses, DeleteBlockData, DeleteBlockErrors, DeleteBlockResponses, DeleteCurrentUserData, DeleteCurrentUserErrors, DeleteCurrentUserResponses, DeleteFriendshipData, DeleteFriendshipErrors, DeleteFriendshipResponses, DeleteListData, DeleteListErrors, DeleteListResponses, DeletePhotoData, DeletePhotoErrors, DeletePhotoResponses, DeleteSaveData, DeleteSaveErrors, DeleteSaveResponses, DeleteTagData, DeleteTagErrors, DeleteTagResponses, DownloadAvatarData, DownloadAvatarErrors, DownloadAvatarResponses, DownloadExportData, DownloadExportErrors, DownloadExportResponses, DownloadPhotoData, DownloadPhotoErrors, DownloadPhotoResponses, GetAddressData, GetAddressErrors, GetAddressResponses, GetCurrentUserData, GetCurrentUserErrors, GetCurrentUserResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetImportData, GetImportErrors, GetImportResponses, GetListData, GetListErrors, GetListResponses, GetTagData, GetTagErrors, GetTagResponses, ListBlocksData, ListBlocksErrors, ListBlocksResponses, ListFeedTagsData, ListFeedTagsErrors, ListFeedTagsResponses, ListFriendshipsData, ListFriendshipsErrors, ListFriendshipsResponses, ListImportsData, ListImportsErrors, ListImportsResponses, ListListsData, ListListsErrors, ListListsResponses, ListMapTagsData, ListMapTagsErrors, ListMapTagsResponses, ListNearTagsData, ListNearTagsErrors, ListNearTagsResponses, ListPopularTagsData, ListPopularTagsErrors, ListPopularTagsResponses, ListSavesData, ListSavesErrors, ListSavesResponses, LogInData, LogInErrors, LogInResponses, LogOutData, LogOutErrors, LogOutResponses, PullChangesData, PullChangesErrors, PullChangesResponses, RequestMagicLinkData, RequestMagicLinkErrors, RequestMagicLinkResponses, SearchPlacesData, SearchPlacesErrors, SearchPlacesResponses, SearchTagsData, SearchTagsErrors, SearchTagsResponses, SearchUsersData, SearchUsersErrors, SearchUsersResponses, SetPasswordData, SetPasswordErrors, SetPasswordResponses, SignUpData, SignUpErrors, SignUpResponses, UpdateCurrentUserData, UpdateCurrentUserErrors, UpdateCurrentUserResponses, UpdateFriendshipData, UpdateFriendshipErrors, UpdateFriendshipResponses, UpdateListData, UpdateListErrors, UpdateListResponses, UpdateTagData, UpdateTagErrors, UpdateTagResponses, UploadAvatarData, UploadAvatarErrors, UploadAvatarResponses, UploadPhotoData, UploadPhotoErrors, UploadPhotoResponses, VerifyMagicLinkData, VerifyMagicLinkErrors, VerifyMagicLinkResponses } from './types.gen';
import { zConfirmImportResponse, zCreateBlockResponse, zCreateFriendshipResponse, zCreateImportResponse, zCreateListResponse, zCreateReportResponse, zCreateSaveResponse, zCreateTagResponse, zDeleteAvatarResponse, zDeleteBlockResponse, zDeleteCurrentUserResponse, zDeleteFriendshipResponse, zDeleteListResponse, zDeletePhotoResponse, zDeleteSaveResponse, zDeleteTagResponse, zDownloadAvatarResponse, zDownloadExportResponse, zDownloadPhotoResponse, zGetAddressResponse, zGetCurrentUserResponse, zGetHealthResponse, zGetImportResponse, zGetListResponse, zGetTagResponse, zListBlocksResponse, zListFeedTagsResponse, zListFriendshipsResponse, zListImportsResponse, zListListsResponse, zListMapTagsResponse, zListNearTagsResponse, zListPopularTagsResponse, zListSavesResponse, zLogInResponse, zLogOutResponse, zPullChangesResponse, zRequestMagicLinkResponse, zSearchPlacesResponse, zSearchTagsResponse, zSearchUsersResponse, zSetPasswordResponse, zSignUpResponse, zUpdateCurrentUserResponse, zUpdateFriendshipResponse, zUpdateListResponse, zUpdateTagResponse, zUploadAvatarResponse, zUploadPhotoResponse, zVerifyMagicLinkResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Ignores the Authorization header, so that a revoked token cannot prevent a sign-in.
 */
export const logIn = <ThrowOnError extends boolean = true>(options: Options<LogInData, ThrowOnError>) => options.client.post<LogInResponses, LogInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zLogInResponse.parseAsync(data),
    url: '/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const logOut = <ThrowOnError extends boolean = true>(options: Options<LogOutData, ThrowOnError>) => options.client.post<LogOutResponses, LogOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zLogOutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/logout',
    ...options
});

/**
 * Ignores the Authorization header, so that a revoked token cannot prevent a sign-in.
 */
export const requestMagicLink = <ThrowOnError extends boolean = true>(options: Options<RequestMagicLinkData, ThrowOnError>) => options.client.post<RequestMagicLinkResponses, RequestMagicLinkErrors, ThrowOnError>({
    responseValidator: async (data) => await zRequestMagicLinkResponse.parseAsync(data),
    url: '/auth/magic',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Ignores the Authorization header, so that a revoked token cannot prevent a sign-in.
 */
export const verifyMagicLink = <ThrowOnError extends boolean = true>(options: Options<VerifyMagicLinkData, ThrowOnError>) => options.client.post<VerifyMagicLinkResponses, VerifyMagicLinkErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zVerifyMagicLinkResponse.parseAsync(data),
    url: '/auth/magic/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Ignores the Authorization header, so that a revoked token cannot prevent a sign-in.
 */
export const signUp = <ThrowOnError extends boolean = true>(options: Options<SignUpData, ThrowOnError>) => options.client.post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignUpResponse.parseAsync(data),
    url: '/auth/signup',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const listBlocks = <ThrowOnError extends boolean = true>(options: Options<ListBlocksData, ThrowOnError>) => options.client.get<ListBlocksResponses, ListBlocksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBlocksResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/blocks',
    ...options
});

export const createBlock = <ThrowOnError extends boolean = true>(options: Options<CreateBlockData, ThrowOnError>) => options.client.post<CreateBlockResponses, CreateBlockErrors, ThrowOnError>({
    responseValidator: async (data) => await zCreateBlockResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/blocks',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteBlock = <ThrowOnError extends boolean = true>(options: Options<DeleteBlockData, ThrowOnError>) => options.client.delete<DeleteBlockResponses, DeleteBlockErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteBlockResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/blocks/{userId}',
    ...options
});

export const downloadExport = <ThrowOnError extends boolean = true>(options: Options<DownloadExportData, ThrowOnError>) => options.client.get<DownloadExportResponses, DownloadExportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDownloadExportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/exports/{exportFormat}',
    ...options
});

export const listFriendships = <ThrowOnError extends boolean = true>(options: Options<ListFriendshipsData, ThrowOnError>) => options.client.get<ListFriendshipsResponses, ListFriendshipsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFriendshipsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/friendships',
    ...options
});

export const createFriendship = <ThrowOnError extends boolean = true>(options: Options<CreateFriendshipData, ThrowOnError>) => options.client.post<CreateFriendshipResponses, CreateFriendshipErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateFriendshipResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/friendships',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteFriendship = <ThrowOnError extends boolean = true>(options: Options<DeleteFriendshipData, ThrowOnError>) => options.client.delete<DeleteFriendshipResponses, DeleteFriendshipErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteFriendshipResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/friendships/{friendshipId}',
    ...options
});

export const updateFriendship = <ThrowOnError extends boolean = true>(options: Options<UpdateFriendshipData, ThrowOnError>) => options.client.patch<UpdateFriendshipResponses, UpdateFriendshipErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateFriendshipResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/friendships/{friendshipId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getAddress = <ThrowOnError extends boolean = true>(options: Options<GetAddressData, ThrowOnError>) => options.client.get<GetAddressResponses, GetAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/geo/reverse',
    ...options
});

export const searchPlaces = <ThrowOnError extends boolean = true>(options: Options<SearchPlacesData, ThrowOnError>) => options.client.get<SearchPlacesResponses, SearchPlacesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchPlacesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/geo/search',
    ...options
});

/**
 * Answers 200 while PostgreSQL is reachable, and 503 otherwise. Redis is not required.
 */
export const getHealth = <ThrowOnError extends boolean = true>(options: Options<GetHealthData, ThrowOnError>) => options.client.get<GetHealthResponses, GetHealthErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetHealthResponse.parseAsync(data),
    url: '/health',
    ...options
});

/**
 * List the confirmed imports of the last 30 days, newest first.
 */
export const listImports = <ThrowOnError extends boolean = true>(options: Options<ListImportsData, ThrowOnError>) => options.client.get<ListImportsResponses, ListImportsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListImportsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports',
    ...options
});

/**
 * Parse a file and return its preview. Nothing is written until it is confirmed.
 */
export const createImport = <ThrowOnError extends boolean = true>(options: Options<CreateImportData, ThrowOnError>) => options.client.post<CreateImportResponses, CreateImportErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zCreateImportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const getImport = <ThrowOnError extends boolean = true>(options: Options<GetImportData, ThrowOnError>) => options.client.get<GetImportResponses, GetImportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetImportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{importId}',
    ...options
});

/**
 * Start a previewed import or resume a failed one. Repeating the call changes nothing.
 */
export const confirmImport = <ThrowOnError extends boolean = true>(options: Options<ConfirmImportData, ThrowOnError>) => options.client.post<ConfirmImportResponses, ConfirmImportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zConfirmImportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{importId}/confirm',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const listLists = <ThrowOnError extends boolean = true>(options: Options<ListListsData, ThrowOnError>) => options.client.get<ListListsResponses, ListListsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListListsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options
});

export const createList = <ThrowOnError extends boolean = true>(options: Options<CreateListData, ThrowOnError>) => options.client.post<CreateListResponses, CreateListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteList = <ThrowOnError extends boolean = true>(options: Options<DeleteListData, ThrowOnError>) => options.client.delete<DeleteListResponses, DeleteListErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options
});

export const getList = <ThrowOnError extends boolean = true>(options: Options<GetListData, ThrowOnError>) => options.client.get<GetListResponses, GetListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options
});

export const updateList = <ThrowOnError extends boolean = true>(options: Options<UpdateListData, ThrowOnError>) => options.client.patch<UpdateListResponses, UpdateListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteCurrentUser = <ThrowOnError extends boolean = true>(options: Options<DeleteCurrentUserData, ThrowOnError>) => options.client.delete<DeleteCurrentUserResponses, DeleteCurrentUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

export const getCurrentUser = <ThrowOnError extends boolean = true>(options: Options<GetCurrentUserData, ThrowOnError>) => options.client.get<GetCurrentUserResponses, GetCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

export const updateCurrentUser = <ThrowOnError extends boolean = true>(options: Options<UpdateCurrentUserData, ThrowOnError>) => options.client.patch<UpdateCurrentUserResponses, UpdateCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteAvatar = <ThrowOnError extends boolean = true>(options: Options<DeleteAvatarData, ThrowOnError>) => options.client.delete<DeleteAvatarResponses, DeleteAvatarErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeleteAvatarResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/avatar',
    ...options
});

export const uploadAvatar = <ThrowOnError extends boolean = true>(options: Options<UploadAvatarData, ThrowOnError>) => options.client.put<UploadAvatarResponses, UploadAvatarErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadAvatarResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/avatar',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const setPassword = <ThrowOnError extends boolean = true>(options: Options<SetPasswordData, ThrowOnError>) => options.client.put<SetPasswordResponses, SetPasswordErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetPasswordResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const uploadPhoto = <ThrowOnError extends boolean = true>(options: Options<UploadPhotoData, ThrowOnError>) => options.client.post<UploadPhotoResponses, UploadPhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/photos',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const deletePhoto = <ThrowOnError extends boolean = true>(options: Options<DeletePhotoData, ThrowOnError>) => options.client.delete<DeletePhotoResponses, DeletePhotoErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeletePhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/photos/{photoId}',
    ...options
});

export const downloadPhoto = <ThrowOnError extends boolean = true>(options: Options<DownloadPhotoData, ThrowOnError>) => options.client.get<DownloadPhotoResponses, DownloadPhotoErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zDownloadPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/photos/{photoId}/{size}',
    ...options
});

export const createReport = <ThrowOnError extends boolean = true>(options: Options<CreateReportData, ThrowOnError>) => options.client.post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    responseValidator: async (data) => await zCreateReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteSave = <ThrowOnError extends boolean = true>(options: Options<DeleteSaveData, ThrowOnError>) => options.client.delete<DeleteSaveResponses, DeleteSaveErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteSaveResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/saves',
    ...options
});

export const listSaves = <ThrowOnError extends boolean = true>(options: Options<ListSavesData, ThrowOnError>) => options.client.get<ListSavesResponses, ListSavesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSavesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/saves',
    ...options
});

export const createSave = <ThrowOnError extends boolean = true>(options: Options<CreateSaveData, ThrowOnError>) => options.client.post<CreateSaveResponses, CreateSaveErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateSaveResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/saves',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const searchTags = <ThrowOnError extends boolean = true>(options: Options<SearchTagsData, ThrowOnError>) => options.client.get<SearchTagsResponses, SearchTagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchTagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search',
    ...options
});

export const pullChanges = <ThrowOnError extends boolean = true>(options: Options<PullChangesData, ThrowOnError>) => options.client.get<PullChangesResponses, PullChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPullChangesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/sync',
    ...options
});

export const listMapTags = <ThrowOnError extends boolean = true>(options: Options<ListMapTagsData, ThrowOnError>) => options.client.get<ListMapTagsResponses, ListMapTagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListMapTagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags',
    ...options
});

export const createTag = <ThrowOnError extends boolean = true>(options: Options<CreateTagData, ThrowOnError>) => options.client.post<CreateTagResponses, CreateTagErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateTagResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteTag = <ThrowOnError extends boolean = true>(options: Options<DeleteTagData, ThrowOnError>) => options.client.delete<DeleteTagResponses, DeleteTagErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteTagResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/{tagId}',
    ...options
});

export const getTag = <ThrowOnError extends boolean = true>(options: Options<GetTagData, ThrowOnError>) => options.client.get<GetTagResponses, GetTagErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTagResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/{tagId}',
    ...options
});

export const updateTag = <ThrowOnError extends boolean = true>(options: Options<UpdateTagData, ThrowOnError>) => options.client.patch<UpdateTagResponses, UpdateTagErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateTagResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/{tagId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const listFeedTags = <ThrowOnError extends boolean = true>(options: Options<ListFeedTagsData, ThrowOnError>) => options.client.get<ListFeedTagsResponses, ListFeedTagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFeedTagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/feed',
    ...options
});

export const listNearTags = <ThrowOnError extends boolean = true>(options: Options<ListNearTagsData, ThrowOnError>) => options.client.get<ListNearTagsResponses, ListNearTagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListNearTagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/near',
    ...options
});

export const listPopularTags = <ThrowOnError extends boolean = true>(options: Options<ListPopularTagsData, ThrowOnError>) => options.client.get<ListPopularTagsResponses, ListPopularTagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListPopularTagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tags/popular',
    ...options
});

export const searchUsers = <ThrowOnError extends boolean = true>(options: Options<SearchUsersData, ThrowOnError>) => options.client.get<SearchUsersResponses, SearchUsersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchUsersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users',
    ...options
});

/**
 * A blocker still gets the avatar of a user whom they blocked, for the Blocked users screen.
 */
export const downloadAvatar = <ThrowOnError extends boolean = true>(options: Options<DownloadAvatarData, ThrowOnError>) => options.client.get<DownloadAvatarResponses, DownloadAvatarErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zDownloadAvatarResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/avatar/{version}',
    ...options
});

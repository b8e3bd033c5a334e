// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

import * as z from 'zod';

export const zAddress = z.object({
    address: z.string(),
    city: z.string().nullable(),
    country: z.string().nullable(),
    countryCode: z.string().nullable()
});

export const zAvatarUploadRequest = z.object({
    file: z.string()
});

export const zBlockCreateRequest = z.object({
    userId: z.uuid()
});

export const zCategory = z.enum([
    'restaurant',
    'place',
    'historical'
]);

export const zCoordinates = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180)
});

export const zFriendshipCreateRequest = z.object({
    toId: z.uuid()
});

export const zFriendshipStatus = z.enum([
    'pending',
    'accepted',
    'declined'
]);

export const zHealth = z.object({
    status: z.string()
});

export const zImportNoticeCode = z.enum([
    'duplicate',
    'not_a_point',
    'linked_file',
    'unrelated_file',
    'unreadable_file',
    'extra_cells',
    'invalid_position',
    'invalid_rating',
    'rounded_rating',
    'invalid_date',
    'ambiguous_date',
    'shortened_title',
    'shortened_address',
    'shortened_note',
    'shortened_labels',
    'shortened_list',
    'linked_photos'
]);

export const zImportNotice = z.object({
    code: zImportNoticeCode,
    subject: z.string()
});

export const zImportStatus = z.enum([
    'previewed',
    'running',
    'completed',
    'failed'
]);

export const zImportUploadRequest = z.object({
    file: z.string()
});

export const zLoginRequest = z.object({
    email: z.email().min(1).max(254),
    password: z.string().min(1).max(128)
});

export const zMagicLinkRequest = z.object({
    email: z.email().min(1).max(254),
    isPasswordReset: z.boolean().optional().default(false)
});

export const zPasswordPrompt = z.enum(['reset', 'revoked']);

export const zPasswordUpdateRequest = z.object({
    newPassword: z.string().min(1).max(128),
    currentPassword: z.string().min(1).max(128).optional()
});

export const zPatchedFriendshipUpdateRequest = z.object({
    status: zFriendshipStatus.optional()
});

export const zPhoto = z.object({
    id: z.uuid(),
    url: z.string(),
    thumbnailUrl: z.string(),
    feedUrl: z.string(),
    width: z.int(),
    height: z.int()
});

export const zPhotoUploadRequest = z.object({
    id: z.uuid().optional(),
    file: z.string()
});

export const zPlaceType = z.enum([
    'country',
    'region',
    'town',
    'neighbourhood'
]);

export const zPlace = z.object({
    label: z.string(),
    bbox: z.tuple([
        z.number(),
        z.number(),
        z.number(),
        z.number()
    ]),
    center: zCoordinates,
    placeType: zPlaceType,
    countryCode: z.string(),
    isExactMatch: z.boolean()
});

export const zPlaceResults = z.object({
    results: z.array(zPlace)
});

export const zReportReason = z.enum([
    'spam',
    'offensive',
    'wrongLocation',
    'other'
]);

export const zReportTargetType = z.enum([
    'tag',
    'list',
    'user'
]);

export const zReportCreateRequest = z.object({
    targetType: zReportTargetType,
    targetId: z.uuid(),
    reason: zReportReason,
    note: z.string().max(500).optional().default('')
});

/**
 * With an `id`, a delayed repeat of the request cannot restore a removed save.
 */
export const zSaveCreateRequest = z.object({
    listId: z.uuid(),
    tagId: z.uuid(),
    id: z.uuid().optional()
});

export const zThemeName = z.enum(['dark', 'light']);

export const zMagicLinkVerificationRequest = z.object({
    token: z.string().min(1),
    theme: zThemeName.optional(),
    expectedEmail: z.email().min(1).max(254).optional()
});

export const zSignUpRequest = z.object({
    email: z.email().min(1).max(254),
    password: z.string().min(1).max(128),
    theme: zThemeName.optional()
});

/**
 * Everything that one user may know about another.
 */
export const zUserSummary = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable()
});

export const zBlock = z.object({
    user: zUserSummary,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zBlockPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zBlock)
});

/**
 * A friendship or a friend request, as the requesting user sees it.
 */
export const zFriendship = z.object({
    id: z.uuid(),
    fromId: z.uuid(),
    toId: z.uuid(),
    status: zFriendshipStatus,
    otherUser: zUserSummary,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zFriendshipPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zFriendship)
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zUserSummaryPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zUserSummary)
});

export const zVisibility = z.enum([
    'public',
    'friends',
    'private'
]);

/**
 * The signed-in user's own account.
 */
export const zCurrentUser = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    email: z.string(),
    theme: zThemeName,
    defaultVisibility: zVisibility,
    hasPassword: z.boolean(),
    createdAt: z.iso.datetime({ offset: true })
});

export const zImportConfirmationRequest = z.object({
    visibility: zVisibility.optional()
});

/**
 * `placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.
 */
export const zImportSummary = z.object({
    id: z.uuid(),
    fileName: z.string(),
    status: zImportStatus,
    visibility: zVisibility,
    placeCount: z.int(),
    newCount: z.int(),
    duplicateCount: z.int(),
    unlocatedCount: z.int(),
    listCount: z.int(),
    importedCount: z.int(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zImportPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zImportSummary)
});

/**
 * Repeating an `id` returns the stored list unchanged.
 */
export const zListCreateRequest = z.object({
    description: z.string().max(500).nullish(),
    visibility: zVisibility.optional(),
    updatedAt: z.iso.datetime({ offset: true }).optional(),
    id: z.uuid().optional(),
    name: z.string().min(1).max(60),
    createdAt: z.iso.datetime({ offset: true }).optional()
});

export const zMagicLinkSession = z.object({
    token: z.string(),
    user: zCurrentUser,
    passwordPrompt: zPasswordPrompt.nullable()
});

export const zNewSession = z.object({
    token: z.string(),
    user: zCurrentUser
});

/**
 * `tagIds` only orders the list. Saves add and remove tags.
 */
export const zPatchedListUpdateRequest = z.object({
    description: z.string().max(500).nullish(),
    visibility: zVisibility.optional(),
    updatedAt: z.iso.datetime({ offset: true }).optional(),
    name: z.string().min(1).max(60).optional(),
    tagIds: z.array(z.uuid()).max(500).optional()
});

export const zPatchedProfileUpdateRequest = z.object({
    handle: z.string().min(1).regex(/^[a-z0-9_]{3,24}$/).optional(),
    displayName: z.string().min(1).max(50).optional(),
    theme: zThemeName.optional(),
    defaultVisibility: zVisibility.optional()
});

/**
 * A list whose tags, count and cover are those that the caller may read.
 */
export const zTagList = z.object({
    id: z.uuid(),
    ownerId: z.uuid(),
    owner: zUserSummary,
    name: z.string(),
    description: z.string().nullable(),
    visibility: zVisibility,
    tagIds: z.array(z.uuid()),
    tagCount: z.int(),
    unavailableTagCount: z.int(),
    coverPhotoUrl: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true })
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zTagListPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zTagList)
});

export const zVisitStatus = z.enum(['visited', 'planned']);

/**
 * `lat` and `lng` change together, as do `category` and `subcategory`.
 */
export const zPatchedTagUpdateRequest = z.object({
    title: z.string().min(1).max(80).optional(),
    lat: z.number().gte(-90).lte(90).optional(),
    lng: z.number().gte(-180).lte(180).optional(),
    address: z.string().max(300).optional(),
    category: zCategory.optional(),
    subcategory: z.string().min(1).nullish(),
    labels: z.array(z.string().min(1)).optional(),
    rating: z.int().gte(1).lte(5).nullish(),
    note: z.string().max(1000).optional(),
    visibility: zVisibility.optional(),
    visitStatus: zVisitStatus.optional(),
    photoIds: z.array(z.uuid()).max(5).optional(),
    updatedAt: z.iso.datetime({ offset: true }).optional()
});

/**
 * The fields that the map read and the full tag have in common.
 */
export const zTag = z.object({
    id: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string(),
    city: z.string().nullable(),
    category: zCategory,
    subcategory: z.string().nullable(),
    labels: z.array(z.string()),
    rating: z.int().nullable(),
    visibility: zVisibility,
    visitStatus: zVisitStatus,
    saveCount: z.int(),
    owner: zUserSummary,
    country: z.string().nullable(),
    note: z.string(),
    photos: z.array(zPhoto),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true })
});

export const zChangePage = z.object({
    tags: z.array(zTag),
    lists: z.array(zTagList),
    deletedTagIds: z.array(z.uuid()),
    deletedListIds: z.array(z.uuid()),
    user: zCurrentUser,
    nextCursor: z.string(),
    hasMore: z.boolean()
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zNearTagPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zTag),
    radiusMeters: z.int()
});

export const zSave = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    listId: z.uuid(),
    tagId: z.uuid(),
    savedAt: z.iso.datetime({ offset: true }),
    tag: zTag
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zSavePage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zSave)
});

/**
 * Repeating an `id` returns the stored tag unchanged.
 */
export const zTagCreateRequest = z.object({
    title: z.string().min(1).max(80),
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    address: z.string().max(300).optional(),
    category: zCategory.optional(),
    subcategory: z.string().min(1).nullish(),
    labels: z.array(z.string().min(1)).optional(),
    rating: z.int().gte(1).lte(5).nullish(),
    note: z.string().max(1000).optional(),
    visibility: zVisibility.optional(),
    visitStatus: zVisitStatus.optional(),
    photoIds: z.array(z.uuid()).max(5).optional(),
    updatedAt: z.iso.datetime({ offset: true }).optional(),
    id: z.uuid().optional(),
    createdAt: z.iso.datetime({ offset: true }).optional()
});

/**
 * A list whose tags, count and cover are those that the caller may read.
 */
export const zTagListDetail = z.object({
    id: z.uuid(),
    ownerId: z.uuid(),
    owner: zUserSummary,
    name: z.string(),
    description: z.string().nullable(),
    visibility: zVisibility,
    tagIds: z.array(z.uuid()),
    tagCount: z.int(),
    unavailableTagCount: z.int(),
    coverPhotoUrl: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
    tags: z.array(zTag)
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zTagPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zTag)
});

/**
 * The fields that the map read and the full tag have in common.
 */
export const zTagPin = z.object({
    id: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string(),
    city: z.string().nullable(),
    category: zCategory,
    subcategory: z.string().nullable(),
    labels: z.array(z.string()),
    rating: z.int().nullable(),
    visibility: zVisibility,
    visitStatus: zVisitStatus,
    saveCount: z.int(),
    thumbnailUrl: z.string().nullable()
});

/**
 * The base of every collection response. A subclass declares `results`.
 */
export const zTagPinPage = z.object({
    nextCursor: z.string().nullable(),
    results: z.array(zTagPin),
    isTruncated: z.boolean()
});

/**
 * A record without exact coordinates. Create its tag with this `id` to resolve it.
 */
export const zUnlocatedPlace = z.object({
    id: z.uuid(),
    title: z.string(),
    address: z.string(),
    note: z.string(),
    labels: z.array(z.string()),
    rating: z.int().nullable(),
    category: zCategory,
    subcategory: z.string().nullable(),
    visitStatus: zVisitStatus,
    listIds: z.array(z.uuid())
});

/**
 * `placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.
 */
export const zImportDetail = z.object({
    id: z.uuid(),
    fileName: z.string(),
    status: zImportStatus,
    visibility: zVisibility,
    placeCount: z.int(),
    newCount: z.int(),
    duplicateCount: z.int(),
    unlocatedCount: z.int(),
    listCount: z.int(),
    importedCount: z.int(),
    createdAt: z.iso.datetime({ offset: true }),
    unlocatedPlaces: z.array(zUnlocatedPlace),
    notices: z.array(zImportNotice)
});

export const zFieldError = z.object({
    code: z.string(),
    message: z.string()
});

export const zErrorBody = z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.array(zFieldError))
});

export const zLogInBody = zLoginRequest;

export const zLogInResponse = zNewSession;

/**
 * No response body
 */
export const zLogOutResponse = z.void();

export const zRequestMagicLinkBody = zMagicLinkRequest;

/**
 * No response body
 */
export const zRequestMagicLinkResponse = z.void();

export const zVerifyMagicLinkBody = zMagicLinkVerificationRequest;

export const zVerifyMagicLinkResponse = zMagicLinkSession;

export const zSignUpBody = zSignUpRequest;

export const zSignUpResponse = zNewSession;

export const zListBlocksResponse = zBlockPage;

export const zCreateBlockBody = zBlockCreateRequest;

/**
 * No response body
 */
export const zCreateBlockResponse = z.void();

export const zDeleteBlockPath = z.object({
    userId: z.uuid()
});

/**
 * No response body
 */
export const zDeleteBlockResponse = z.void();

export const zDownloadExportPath = z.object({
    exportFormat: z.enum([
        'csv',
        'geojson',
        'kml',
        'zip'
    ])
});

export const zDownloadExportResponse = z.record(z.string(), z.unknown());

export const zListFriendshipsResponse = zFriendshipPage;

export const zCreateFriendshipBody = zFriendshipCreateRequest;

export const zCreateFriendshipResponse = zFriendship;

export const zDeleteFriendshipPath = z.object({
    friendshipId: z.uuid()
});

/**
 * No response body
 */
export const zDeleteFriendshipResponse = z.void();

export const zUpdateFriendshipBody = zPatchedFriendshipUpdateRequest;

export const zUpdateFriendshipPath = z.object({
    friendshipId: z.uuid()
});

export const zUpdateFriendshipResponse = zFriendship;

export const zGetAddressQuery = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180)
});

export const zGetAddressResponse = zAddress;

export const zSearchPlacesQuery = z.object({
    lat: z.number().gte(-90).lte(90).optional(),
    lng: z.number().gte(-180).lte(180).optional(),
    q: z.string().min(1).max(200)
});

export const zSearchPlacesResponse = zPlaceResults;

export const zGetHealthResponse = zHealth;

export const zListImportsQuery = z.object({
    cursor: z.string().optional()
});

export const zListImportsResponse = zImportPage;

export const zCreateImportBody = zImportUploadRequest;

export const zCreateImportResponse = zImportDetail;

export const zGetImportPath = z.object({
    importId: z.uuid()
});

export const zGetImportResponse = zImportDetail;

export const zConfirmImportBody = zImportConfirmationRequest;

export const zConfirmImportPath = z.object({
    importId: z.uuid()
});

export const zConfirmImportResponse = zImportDetail;

export const zListListsQuery = z.object({
    cursor: z.string().optional(),
    ownerId: z.uuid().optional(),
    ownerScope: z.enum(['mine', 'friends']).optional()
});

export const zListListsResponse = zTagListPage;

export const zCreateListBody = zListCreateRequest;

export const zCreateListResponse = zTagList;

export const zDeleteListPath = z.object({
    listId: z.uuid()
});

/**
 * No response body
 */
export const zDeleteListResponse = z.void();

export const zGetListPath = z.object({
    listId: z.uuid()
});

export const zGetListResponse = zTagListDetail;

export const zUpdateListBody = zPatchedListUpdateRequest;

export const zUpdateListPath = z.object({
    listId: z.uuid()
});

export const zUpdateListResponse = zTagList;

/**
 * No response body
 */
export const zDeleteCurrentUserResponse = z.void();

export const zGetCurrentUserResponse = zCurrentUser;

export const zUpdateCurrentUserBody = zPatchedProfileUpdateRequest;

export const zUpdateCurrentUserResponse = zCurrentUser;

export const zDeleteAvatarResponse = zCurrentUser;

export const zUploadAvatarBody = zAvatarUploadRequest;

export const zUploadAvatarResponse = zCurrentUser;

export const zSetPasswordBody = zPasswordUpdateRequest;

export const zSetPasswordResponse = zCurrentUser;

export const zUploadPhotoBody = zPhotoUploadRequest;

export const zUploadPhotoResponse = zPhoto;

export const zDeletePhotoPath = z.object({
    photoId: z.uuid()
});

/**
 * No response body
 */
export const zDeletePhotoResponse = z.void();

export const zDownloadPhotoPath = z.object({
    photoId: z.uuid(),
    size: z.enum([
        'feed',
        'full',
        'thumbnail'
    ])
});

export const zDownloadPhotoResponse = z.string();

export const zCreateReportBody = zReportCreateRequest;

/**
 * No response body
 */
export const zCreateReportResponse = z.void();

export const zDeleteSaveQuery = z.object({
    listId: z.uuid(),
    saveId: z.uuid().optional(),
    tagId: z.uuid()
});

/**
 * No response body
 */
export const zDeleteSaveResponse = z.void();

export const zListSavesQuery = z.object({
    cursor: z.string().optional(),
    listId: z.uuid().optional(),
    ownerScope: z.enum(['others']).optional(),
    tagId: z.uuid().optional()
});

export const zListSavesResponse = zSavePage;

export const zCreateSaveBody = zSaveCreateRequest;

export const zCreateSaveResponse = zTagList;

export const zSearchTagsQuery = z.object({
    bbox: z.string().optional(),
    category: z.enum([
        'restaurant',
        'place',
        'historical'
    ]).optional(),
    cursor: z.string().optional(),
    ownerScope: z.enum([
        'mine',
        'friends',
        'others'
    ]).optional(),
    q: z.string().min(1).max(200),
    subcategory: z.string().min(1).optional(),
    visitStatus: z.enum(['visited', 'planned']).optional()
});

export const zSearchTagsResponse = zTagPage;

export const zPullChangesQuery = z.object({
    cursor: z.string().min(1).regex(/^[0-9]{1,18}$/).optional().default('0')
});

export const zPullChangesResponse = zChangePage;

export const zListMapTagsQuery = z.object({
    bbox: z.string(),
    category: z.enum([
        'restaurant',
        'place',
        'historical'
    ]).optional(),
    ownerScope: z.enum([
        'mine',
        'friends',
        'others'
    ]).optional(),
    subcategory: z.string().min(1).optional(),
    visitStatus: z.enum(['visited', 'planned']).optional()
});

export const zListMapTagsResponse = zTagPinPage;

export const zCreateTagBody = zTagCreateRequest;

export const zCreateTagResponse = zTag;

export const zDeleteTagPath = z.object({
    tagId: z.uuid()
});

/**
 * No response body
 */
export const zDeleteTagResponse = z.void();

export const zGetTagPath = z.object({
    tagId: z.uuid()
});

export const zGetTagResponse = zTag;

export const zUpdateTagBody = zPatchedTagUpdateRequest;

export const zUpdateTagPath = z.object({
    tagId: z.uuid()
});

export const zUpdateTagResponse = zTag;

export const zListFeedTagsQuery = z.object({
    category: z.enum([
        'restaurant',
        'place',
        'historical'
    ]).optional(),
    cursor: z.string().optional(),
    lat: z.number().gte(-90).lte(90).optional(),
    lng: z.number().gte(-180).lte(180).optional(),
    ownerId: z.uuid().optional(),
    ownerScope: z.enum([
        'mine',
        'friends',
        'others'
    ]).optional(),
    segment: z.enum([
        'mine',
        'friends',
        'nearby'
    ]).optional(),
    subcategory: z.string().min(1).optional(),
    visitStatus: z.enum(['visited', 'planned']).optional()
});

export const zListFeedTagsResponse = zTagPage;

export const zListNearTagsQuery = z.object({
    category: z.enum([
        'restaurant',
        'place',
        'historical'
    ]).optional(),
    cursor: z.string().optional(),
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    ownerScope: z.enum([
        'mine',
        'friends',
        'others'
    ]).optional(),
    subcategory: z.string().min(1).optional(),
    visitStatus: z.enum(['visited', 'planned']).optional()
});

export const zListNearTagsResponse = zNearTagPage;

export const zListPopularTagsQuery = z.object({
    bbox: z.string(),
    category: z.enum([
        'restaurant',
        'place',
        'historical'
    ]).optional(),
    ownerScope: z.enum([
        'mine',
        'friends',
        'others'
    ]).optional(),
    subcategory: z.string().min(1).optional(),
    visitStatus: z.enum(['visited', 'planned']).optional()
});

export const zListPopularTagsResponse = zTagPage;

export const zSearchUsersQuery = z.object({
    handle: z.string().min(1).max(100)
});

export const zSearchUsersResponse = zUserSummaryPage;

export const zDownloadAvatarPath = z.object({
    userId: z.uuid(),
    version: z.string()
});

export const zDownloadAvatarResponse = z.string();

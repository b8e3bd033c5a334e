// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

import * as z from 'zod';

export const zAddress = z.object({
    address: z.string(),
    city: z.string().nullable(),
    country: z.string().nullable(),
    countryCode: z.string().nullable()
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

export const zReason = z.enum([
    'spam',
    'offensive',
    'wrongLocation',
    'other'
]);

export const zTargetType = z.enum([
    'tag',
    'list',
    'user'
]);

export const zReportCreateRequest = z.object({
    targetType: zTargetType,
    targetId: z.uuid(),
    reason: zReason,
    note: z.string().max(500).optional().default('')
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

export const zMagicLinkSession = z.object({
    token: z.string(),
    user: zCurrentUser,
    passwordPrompt: zPasswordPrompt.nullable()
});

export const zNewSession = z.object({
    token: z.string(),
    user: zCurrentUser
});

export const zPatchedProfileUpdateRequest = z.object({
    handle: z.string().min(1).regex(/^[a-z0-9_]{3,24}$/).optional(),
    displayName: z.string().min(1).max(50).optional(),
    theme: zThemeName.optional(),
    defaultVisibility: zVisibility.optional()
});

export const zVisitStatus = z.enum(['visited', 'planned']);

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

export const zGetCurrentUserResponse = zCurrentUser;

export const zUpdateCurrentUserBody = zPatchedProfileUpdateRequest;

export const zUpdateCurrentUserResponse = zCurrentUser;

export const zSetPasswordBody = zPasswordUpdateRequest;

export const zSetPasswordResponse = zCurrentUser;

export const zCreateReportBody = zReportCreateRequest;

/**
 * No response body
 */
export const zCreateReportResponse = z.void();

export const zGetTagPath = z.object({
    tagId: z.uuid()
});

export const zGetTagResponse = zTag;

export const zSearchUsersQuery = z.object({
    handle: z.string().min(1).max(100)
});

export const zSearchUsersResponse = zUserSummaryPage;

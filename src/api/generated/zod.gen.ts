// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

import * as z from 'zod';

export const zCategory = z.enum([
    'restaurant',
    'place',
    'historical'
]);

export const zPhoto = z.object({
    id: z.uuid(),
    url: z.string(),
    thumbnailUrl: z.string(),
    feedUrl: z.string(),
    width: z.int(),
    height: z.int()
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

export const zVisibility = z.enum([
    'public',
    'friends',
    'private'
]);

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

export const zGetTagPath = z.object({
    tagId: z.uuid()
});

export const zGetTagResponse = zTag;

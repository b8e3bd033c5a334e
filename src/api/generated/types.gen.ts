// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Category = 'restaurant' | 'place' | 'historical';

export type Photo = {
    id: string;
    url: string;
    thumbnailUrl: string;
    feedUrl: string;
    width: number;
    height: number;
};

/**
 * The fields that the map read and the full tag have in common.
 */
export type Tag = {
    id: string;
    ownerId: string;
    title: string;
    lat: number;
    lng: number;
    address: string;
    city: string | null;
    category: Category;
    subcategory: string | null;
    labels: Array<string>;
    rating: number | null;
    visibility: Visibility;
    visitStatus: VisitStatus;
    saveCount: number;
    owner: UserSummary;
    country: string | null;
    note: string;
    photos: Array<Photo>;
    createdAt: string;
    updatedAt: string;
};

/**
 * Everything that one user may know about another.
 */
export type UserSummary = {
    id: string;
    handle: string;
    displayName: string;
    avatarUrl: string | null;
};

export type Visibility = 'public' | 'friends' | 'private';

export type VisitStatus = 'visited' | 'planned';

export type ErrorBody = {
    code: string;
    message: string;
    fieldErrors: {
        [key: string]: Array<FieldError>;
    };
};

export type FieldError = {
    code: string;
    message: string;
};

export type GetTagData = {
    body?: never;
    path: {
        tagId: string;
    };
    query?: never;
    url: '/tags/{tagId}';
};

export type GetTagErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetTagError = GetTagErrors[keyof GetTagErrors];

export type GetTagResponses = {
    200: Tag;
};

export type GetTagResponse = GetTagResponses[keyof GetTagResponses];

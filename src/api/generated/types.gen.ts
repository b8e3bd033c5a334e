// @ts-nocheck
// Generated from server/openapi.yaml. Do not edit.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Address = {
    address: string;
    city: string | null;
    country: string | null;
    countryCode: string | null;
};

export type AvatarUploadRequest = {
    file: Blob | File;
};

export type Block = {
    user: UserSummary;
    createdAt: string;
};

export type BlockCreateRequest = {
    userId: string;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type BlockPage = {
    nextCursor: string | null;
    results: Array<Block>;
};

export type Category = 'restaurant' | 'place' | 'historical';

export type ChangePage = {
    tags: Array<Tag>;
    lists: Array<TagList>;
    deletedTagIds: Array<string>;
    deletedListIds: Array<string>;
    user: CurrentUser;
    nextCursor: string;
    hasMore: boolean;
};

export type Coordinates = {
    lat: number;
    lng: number;
};

/**
 * The signed-in user's own account.
 */
export type CurrentUser = {
    id: string;
    handle: string;
    displayName: string;
    avatarUrl: string | null;
    email: string;
    theme: ThemeName;
    defaultVisibility: Visibility;
    hasPassword: boolean;
    createdAt: string;
};

/**
 * A friendship or a friend request, as the requesting user sees it.
 */
export type Friendship = {
    id: string;
    fromId: string;
    toId: string;
    status: FriendshipStatus;
    otherUser: UserSummary;
    createdAt: string;
};

export type FriendshipCreateRequest = {
    toId: string;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type FriendshipPage = {
    nextCursor: string | null;
    results: Array<Friendship>;
};

export type FriendshipStatus = 'pending' | 'accepted' | 'declined';

export type Health = {
    status: string;
};

export type ImportConfirmationRequest = {
    visibility?: Visibility;
};

/**
 * `placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.
 */
export type ImportDetail = {
    id: string;
    fileName: string;
    status: ImportStatus;
    visibility: Visibility;
    placeCount: number;
    newCount: number;
    duplicateCount: number;
    unlocatedCount: number;
    listCount: number;
    /**
     * Rises to newCount while the import runs.
     */
    importedCount: number;
    createdAt: string;
    unlocatedPlaces: Array<UnlocatedPlace>;
    notices: Array<ImportNotice>;
};

export type ImportNotice = {
    code: ImportNoticeCode;
    /**
     * The name of the record, list or file.
     */
    subject: string;
};

export type ImportNoticeCode = 'duplicate' | 'not_a_point' | 'linked_file' | 'unrelated_file' | 'unreadable_file' | 'extra_cells' | 'invalid_position' | 'invalid_rating' | 'rounded_rating' | 'invalid_date' | 'ambiguous_date' | 'shortened_title' | 'shortened_address' | 'shortened_note' | 'shortened_labels' | 'shortened_list' | 'linked_photos';

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type ImportPage = {
    nextCursor: string | null;
    results: Array<ImportSummary>;
};

export type ImportStatus = 'previewed' | 'running' | 'completed' | 'failed';

/**
 * `placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.
 */
export type ImportSummary = {
    id: string;
    fileName: string;
    status: ImportStatus;
    visibility: Visibility;
    placeCount: number;
    newCount: number;
    duplicateCount: number;
    unlocatedCount: number;
    listCount: number;
    /**
     * Rises to newCount while the import runs.
     */
    importedCount: number;
    createdAt: string;
};

export type ImportUploadRequest = {
    file: Blob | File;
};

/**
 * Repeating an `id` returns the stored list unchanged.
 */
export type ListCreateRequest = {
    description?: string | null;
    visibility?: Visibility;
    updatedAt?: string;
    id?: string;
    name: string;
    createdAt?: string;
};

export type LoginRequest = {
    email: string;
    password: string;
};

export type MagicLinkRequest = {
    email: string;
    isPasswordReset?: boolean;
};

export type MagicLinkSession = {
    token: string;
    user: CurrentUser;
    passwordPrompt: PasswordPrompt | null;
};

export type MagicLinkVerificationRequest = {
    token: string;
    /**
     * Applies only to a new account.
     */
    theme?: ThemeName;
    /**
     * A link for any other address is refused and stays valid.
     */
    expectedEmail?: string;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type NearTagPage = {
    nextCursor: string | null;
    results: Array<Tag>;
    radiusMeters: number;
};

export type NewSession = {
    token: string;
    user: CurrentUser;
};

export type PasswordPrompt = 'reset' | 'revoked';

export type PasswordUpdateRequest = {
    newPassword: string;
    /**
     * Required unless the account has no password or a reset link began the session.
     */
    currentPassword?: string;
};

export type PatchedFriendshipUpdateRequest = {
    status?: FriendshipStatus;
};

/**
 * `tagIds` only orders the list. Saves add and remove tags.
 */
export type PatchedListUpdateRequest = {
    description?: string | null;
    visibility?: Visibility;
    updatedAt?: string;
    name?: string;
    tagIds?: Array<string>;
};

export type PatchedProfileUpdateRequest = {
    handle?: string;
    displayName?: string;
    theme?: ThemeName;
    defaultVisibility?: Visibility;
};

/**
 * `lat` and `lng` change together, as do `category` and `subcategory`.
 */
export type PatchedTagUpdateRequest = {
    title?: string;
    lat?: number;
    lng?: number;
    address?: string;
    category?: Category;
    subcategory?: string | null;
    labels?: Array<string>;
    rating?: number | null;
    note?: string;
    visibility?: Visibility;
    visitStatus?: VisitStatus;
    photoIds?: Array<string>;
    updatedAt?: string;
};

export type Photo = {
    id: string;
    url: string;
    thumbnailUrl: string;
    feedUrl: string;
    width: number;
    height: number;
};

export type PhotoUploadRequest = {
    id?: string;
    file: Blob | File;
};

export type Place = {
    label: string;
    /**
     * minLng, minLat, maxLng, maxLat. minLng > maxLng crosses the antimeridian.
     */
    bbox: [
        number,
        number,
        number,
        number
    ];
    center: Coordinates;
    placeType: PlaceType;
    countryCode: string;
    /**
     * False when the query was completed or corrected.
     */
    isExactMatch: boolean;
};

export type PlaceResults = {
    results: Array<Place>;
};

export type PlaceType = 'country' | 'region' | 'town' | 'neighbourhood';

export type ReportCreateRequest = {
    targetType: ReportTargetType;
    targetId: string;
    reason: ReportReason;
    note?: string;
};

export type ReportReason = 'spam' | 'offensive' | 'wrongLocation' | 'other';

export type ReportTargetType = 'tag' | 'list' | 'user';

export type Save = {
    id: string;
    userId: string;
    listId: string;
    tagId: string;
    savedAt: string;
    tag: Tag;
};

/**
 * With an `id`, a delayed repeat of the request cannot restore a removed save.
 */
export type SaveCreateRequest = {
    listId: string;
    tagId: string;
    id?: string;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type SavePage = {
    nextCursor: string | null;
    results: Array<Save>;
};

export type SignUpRequest = {
    email: string;
    password: string;
    theme?: ThemeName;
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
 * Repeating an `id` returns the stored tag unchanged.
 */
export type TagCreateRequest = {
    title: string;
    lat: number;
    lng: number;
    address?: string;
    category?: Category;
    subcategory?: string | null;
    labels?: Array<string>;
    rating?: number | null;
    note?: string;
    visibility?: Visibility;
    visitStatus?: VisitStatus;
    photoIds?: Array<string>;
    updatedAt?: string;
    id?: string;
    createdAt?: string;
};

/**
 * A list whose tags, count and cover are those that the caller may read.
 */
export type TagList = {
    id: string;
    ownerId: string;
    owner: UserSummary;
    name: string;
    description: string | null;
    visibility: Visibility;
    tagIds: Array<string>;
    tagCount: number;
    unavailableTagCount: number;
    coverPhotoUrl: string | null;
    createdAt: string;
    updatedAt: string;
};

/**
 * A list whose tags, count and cover are those that the caller may read.
 */
export type TagListDetail = {
    id: string;
    ownerId: string;
    owner: UserSummary;
    name: string;
    description: string | null;
    visibility: Visibility;
    tagIds: Array<string>;
    tagCount: number;
    unavailableTagCount: number;
    coverPhotoUrl: string | null;
    createdAt: string;
    updatedAt: string;
    tags: Array<Tag>;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type TagListPage = {
    nextCursor: string | null;
    results: Array<TagList>;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type TagPage = {
    nextCursor: string | null;
    results: Array<Tag>;
};

/**
 * The fields that the map read and the full tag have in common.
 */
export type TagPin = {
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
    thumbnailUrl: string | null;
};

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type TagPinPage = {
    nextCursor: string | null;
    results: Array<TagPin>;
    /**
     * True when results is a sample, so that cluster counts are lower bounds.
     */
    isTruncated: boolean;
};

export type ThemeName = 'dark' | 'light';

/**
 * A record without exact coordinates. Create its tag with this `id` to resolve it.
 */
export type UnlocatedPlace = {
    id: string;
    title: string;
    address: string;
    note: string;
    labels: Array<string>;
    rating: number | null;
    category: Category;
    subcategory: string | null;
    visitStatus: VisitStatus;
    listIds: Array<string>;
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

/**
 * The base of every collection response. A subclass declares `results`.
 */
export type UserSummaryPage = {
    nextCursor: string | null;
    results: Array<UserSummary>;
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

export type LogInData = {
    body: LoginRequest;
    path?: never;
    query?: never;
    url: '/auth/login';
};

export type LogInErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type LogInError = LogInErrors[keyof LogInErrors];

export type LogInResponses = {
    200: NewSession;
};

export type LogInResponse = LogInResponses[keyof LogInResponses];

export type LogOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type LogOutErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type LogOutError = LogOutErrors[keyof LogOutErrors];

export type LogOutResponses = {
    /**
     * No response body
     */
    204: void;
};

export type LogOutResponse = LogOutResponses[keyof LogOutResponses];

export type RequestMagicLinkData = {
    body: MagicLinkRequest;
    path?: never;
    query?: never;
    url: '/auth/magic';
};

export type RequestMagicLinkErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type RequestMagicLinkError = RequestMagicLinkErrors[keyof RequestMagicLinkErrors];

export type RequestMagicLinkResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RequestMagicLinkResponse = RequestMagicLinkResponses[keyof RequestMagicLinkResponses];

export type VerifyMagicLinkData = {
    body: MagicLinkVerificationRequest;
    path?: never;
    query?: never;
    url: '/auth/magic/verify';
};

export type VerifyMagicLinkErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type VerifyMagicLinkError = VerifyMagicLinkErrors[keyof VerifyMagicLinkErrors];

export type VerifyMagicLinkResponses = {
    200: MagicLinkSession;
};

export type VerifyMagicLinkResponse = VerifyMagicLinkResponses[keyof VerifyMagicLinkResponses];

export type SignUpData = {
    body: SignUpRequest;
    path?: never;
    query?: never;
    url: '/auth/signup';
};

export type SignUpErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    201: NewSession;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type ListBlocksData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/blocks';
};

export type ListBlocksErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListBlocksError = ListBlocksErrors[keyof ListBlocksErrors];

export type ListBlocksResponses = {
    200: BlockPage;
};

export type ListBlocksResponse = ListBlocksResponses[keyof ListBlocksResponses];

export type CreateBlockData = {
    body: BlockCreateRequest;
    path?: never;
    query?: never;
    url: '/blocks';
};

export type CreateBlockErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateBlockError = CreateBlockErrors[keyof CreateBlockErrors];

export type CreateBlockResponses = {
    /**
     * No response body
     */
    204: void;
};

export type CreateBlockResponse = CreateBlockResponses[keyof CreateBlockResponses];

export type DeleteBlockData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/blocks/{userId}';
};

export type DeleteBlockErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteBlockError = DeleteBlockErrors[keyof DeleteBlockErrors];

export type DeleteBlockResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteBlockResponse = DeleteBlockResponses[keyof DeleteBlockResponses];

export type DownloadExportData = {
    body?: never;
    path: {
        exportFormat: 'csv' | 'geojson' | 'kml' | 'zip';
    };
    query?: never;
    url: '/exports/{exportFormat}';
};

export type DownloadExportErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DownloadExportError = DownloadExportErrors[keyof DownloadExportErrors];

export type DownloadExportResponses = {
    200: {
        [key: string]: unknown;
    };
};

export type DownloadExportResponse = DownloadExportResponses[keyof DownloadExportResponses];

export type ListFriendshipsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/friendships';
};

export type ListFriendshipsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListFriendshipsError = ListFriendshipsErrors[keyof ListFriendshipsErrors];

export type ListFriendshipsResponses = {
    200: FriendshipPage;
};

export type ListFriendshipsResponse = ListFriendshipsResponses[keyof ListFriendshipsResponses];

export type CreateFriendshipData = {
    body: FriendshipCreateRequest;
    path?: never;
    query?: never;
    url: '/friendships';
};

export type CreateFriendshipErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateFriendshipError = CreateFriendshipErrors[keyof CreateFriendshipErrors];

export type CreateFriendshipResponses = {
    201: Friendship;
};

export type CreateFriendshipResponse = CreateFriendshipResponses[keyof CreateFriendshipResponses];

export type DeleteFriendshipData = {
    body?: never;
    path: {
        friendshipId: string;
    };
    query?: never;
    url: '/friendships/{friendshipId}';
};

export type DeleteFriendshipErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteFriendshipError = DeleteFriendshipErrors[keyof DeleteFriendshipErrors];

export type DeleteFriendshipResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteFriendshipResponse = DeleteFriendshipResponses[keyof DeleteFriendshipResponses];

export type UpdateFriendshipData = {
    body?: PatchedFriendshipUpdateRequest;
    path: {
        friendshipId: string;
    };
    query?: never;
    url: '/friendships/{friendshipId}';
};

export type UpdateFriendshipErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UpdateFriendshipError = UpdateFriendshipErrors[keyof UpdateFriendshipErrors];

export type UpdateFriendshipResponses = {
    200: Friendship;
};

export type UpdateFriendshipResponse = UpdateFriendshipResponses[keyof UpdateFriendshipResponses];

export type GetAddressData = {
    body?: never;
    path?: never;
    query: {
        lat: number;
        lng: number;
    };
    url: '/geo/reverse';
};

export type GetAddressErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetAddressError = GetAddressErrors[keyof GetAddressErrors];

export type GetAddressResponses = {
    200: Address;
};

export type GetAddressResponse = GetAddressResponses[keyof GetAddressResponses];

export type SearchPlacesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * With lng, raises the rank of nearby places.
         */
        lat?: number;
        lng?: number;
        q: string;
    };
    url: '/geo/search';
};

export type SearchPlacesErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type SearchPlacesError = SearchPlacesErrors[keyof SearchPlacesErrors];

export type SearchPlacesResponses = {
    200: PlaceResults;
};

export type SearchPlacesResponse = SearchPlacesResponses[keyof SearchPlacesResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    200: Health;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type ListImportsData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
    };
    url: '/imports';
};

export type ListImportsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListImportsError = ListImportsErrors[keyof ListImportsErrors];

export type ListImportsResponses = {
    200: ImportPage;
};

export type ListImportsResponse = ListImportsResponses[keyof ListImportsResponses];

export type CreateImportData = {
    body: ImportUploadRequest;
    path?: never;
    query?: never;
    url: '/imports';
};

export type CreateImportErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateImportError = CreateImportErrors[keyof CreateImportErrors];

export type CreateImportResponses = {
    201: ImportDetail;
};

export type CreateImportResponse = CreateImportResponses[keyof CreateImportResponses];

export type GetImportData = {
    body?: never;
    path: {
        importId: string;
    };
    query?: never;
    url: '/imports/{importId}';
};

export type GetImportErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetImportError = GetImportErrors[keyof GetImportErrors];

export type GetImportResponses = {
    200: ImportDetail;
};

export type GetImportResponse = GetImportResponses[keyof GetImportResponses];

export type ConfirmImportData = {
    body?: ImportConfirmationRequest;
    path: {
        importId: string;
    };
    query?: never;
    url: '/imports/{importId}/confirm';
};

export type ConfirmImportErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ConfirmImportError = ConfirmImportErrors[keyof ConfirmImportErrors];

export type ConfirmImportResponses = {
    200: ImportDetail;
};

export type ConfirmImportResponse = ConfirmImportResponses[keyof ConfirmImportResponses];

export type ListListsData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
        /**
         * Takes precedence over ownerScope.
         */
        ownerId?: string;
        ownerScope?: 'mine' | 'friends';
    };
    url: '/lists';
};

export type ListListsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListListsError = ListListsErrors[keyof ListListsErrors];

export type ListListsResponses = {
    200: TagListPage;
};

export type ListListsResponse = ListListsResponses[keyof ListListsResponses];

export type CreateListData = {
    body: ListCreateRequest;
    path?: never;
    query?: never;
    url: '/lists';
};

export type CreateListErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateListError = CreateListErrors[keyof CreateListErrors];

export type CreateListResponses = {
    201: TagList;
};

export type CreateListResponse = CreateListResponses[keyof CreateListResponses];

export type DeleteListData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type DeleteListErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteListError = DeleteListErrors[keyof DeleteListErrors];

export type DeleteListResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteListResponse = DeleteListResponses[keyof DeleteListResponses];

export type GetListData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type GetListErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetListError = GetListErrors[keyof GetListErrors];

export type GetListResponses = {
    200: TagListDetail;
};

export type GetListResponse = GetListResponses[keyof GetListResponses];

export type UpdateListData = {
    body?: PatchedListUpdateRequest;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type UpdateListErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UpdateListError = UpdateListErrors[keyof UpdateListErrors];

export type UpdateListResponses = {
    200: TagList;
};

export type UpdateListResponse = UpdateListResponses[keyof UpdateListResponses];

export type DeleteCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteCurrentUserErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteCurrentUserError = DeleteCurrentUserErrors[keyof DeleteCurrentUserErrors];

export type DeleteCurrentUserResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteCurrentUserResponse = DeleteCurrentUserResponses[keyof DeleteCurrentUserResponses];

export type GetCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetCurrentUserErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type GetCurrentUserError = GetCurrentUserErrors[keyof GetCurrentUserErrors];

export type GetCurrentUserResponses = {
    200: CurrentUser;
};

export type GetCurrentUserResponse = GetCurrentUserResponses[keyof GetCurrentUserResponses];

export type UpdateCurrentUserData = {
    body?: PatchedProfileUpdateRequest;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateCurrentUserErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UpdateCurrentUserError = UpdateCurrentUserErrors[keyof UpdateCurrentUserErrors];

export type UpdateCurrentUserResponses = {
    200: CurrentUser;
};

export type UpdateCurrentUserResponse = UpdateCurrentUserResponses[keyof UpdateCurrentUserResponses];

export type DeleteAvatarData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/avatar';
};

export type DeleteAvatarErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteAvatarError = DeleteAvatarErrors[keyof DeleteAvatarErrors];

export type DeleteAvatarResponses = {
    200: CurrentUser;
};

export type DeleteAvatarResponse = DeleteAvatarResponses[keyof DeleteAvatarResponses];

export type UploadAvatarData = {
    body: AvatarUploadRequest;
    path?: never;
    query?: never;
    url: '/me/avatar';
};

export type UploadAvatarErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UploadAvatarError = UploadAvatarErrors[keyof UploadAvatarErrors];

export type UploadAvatarResponses = {
    200: CurrentUser;
};

export type UploadAvatarResponse = UploadAvatarResponses[keyof UploadAvatarResponses];

export type SetPasswordData = {
    body: PasswordUpdateRequest;
    path?: never;
    query?: never;
    url: '/me/password';
};

export type SetPasswordErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type SetPasswordError = SetPasswordErrors[keyof SetPasswordErrors];

export type SetPasswordResponses = {
    200: CurrentUser;
};

export type SetPasswordResponse = SetPasswordResponses[keyof SetPasswordResponses];

export type UploadPhotoData = {
    body: PhotoUploadRequest;
    path?: never;
    query?: never;
    url: '/photos';
};

export type UploadPhotoErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UploadPhotoError = UploadPhotoErrors[keyof UploadPhotoErrors];

export type UploadPhotoResponses = {
    201: Photo;
};

export type UploadPhotoResponse = UploadPhotoResponses[keyof UploadPhotoResponses];

export type DeletePhotoData = {
    body?: never;
    path: {
        photoId: string;
    };
    query?: never;
    url: '/photos/{photoId}';
};

export type DeletePhotoErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeletePhotoError = DeletePhotoErrors[keyof DeletePhotoErrors];

export type DeletePhotoResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeletePhotoResponse = DeletePhotoResponses[keyof DeletePhotoResponses];

export type DownloadPhotoData = {
    body?: never;
    path: {
        photoId: string;
        size: 'feed' | 'full' | 'thumbnail';
    };
    query?: never;
    url: '/photos/{photoId}/{size}';
};

export type DownloadPhotoErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DownloadPhotoError = DownloadPhotoErrors[keyof DownloadPhotoErrors];

export type DownloadPhotoResponses = {
    200: Blob | File;
};

export type DownloadPhotoResponse = DownloadPhotoResponses[keyof DownloadPhotoResponses];

export type CreateReportData = {
    body: ReportCreateRequest;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * No response body
     */
    204: void;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type DeleteSaveData = {
    body?: never;
    path?: never;
    query: {
        listId: string;
        /**
         * A later create or removal with this id has no effect.
         */
        saveId?: string;
        tagId: string;
    };
    url: '/saves';
};

export type DeleteSaveErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteSaveError = DeleteSaveErrors[keyof DeleteSaveErrors];

export type DeleteSaveResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteSaveResponse = DeleteSaveResponses[keyof DeleteSaveResponses];

export type ListSavesData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
        listId?: string;
        /**
         * Leaves out the saves of the caller's own tags.
         */
        ownerScope?: 'others';
        tagId?: string;
    };
    url: '/saves';
};

export type ListSavesErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListSavesError = ListSavesErrors[keyof ListSavesErrors];

export type ListSavesResponses = {
    200: SavePage;
};

export type ListSavesResponse = ListSavesResponses[keyof ListSavesResponses];

export type CreateSaveData = {
    body: SaveCreateRequest;
    path?: never;
    query?: never;
    url: '/saves';
};

export type CreateSaveErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateSaveError = CreateSaveErrors[keyof CreateSaveErrors];

export type CreateSaveResponses = {
    201: TagList;
};

export type CreateSaveResponse = CreateSaveResponses[keyof CreateSaveResponses];

export type SearchTagsData = {
    body?: never;
    path?: never;
    query: {
        bbox?: string;
        category?: 'restaurant' | 'place' | 'historical';
        cursor?: string;
        /**
         * `others` is everyone but the caller.
         */
        ownerScope?: 'mine' | 'friends' | 'others';
        /**
         * Keywords, without the place.
         */
        q: string;
        subcategory?: string;
        visitStatus?: 'visited' | 'planned';
    };
    url: '/search';
};

export type SearchTagsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type SearchTagsError = SearchTagsErrors[keyof SearchTagsErrors];

export type SearchTagsResponses = {
    200: TagPage;
};

export type SearchTagsResponse = SearchTagsResponses[keyof SearchTagsResponses];

export type PullChangesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The nextCursor value of the previous pull.
         */
        cursor?: string;
    };
    url: '/sync';
};

export type PullChangesErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type PullChangesError = PullChangesErrors[keyof PullChangesErrors];

export type PullChangesResponses = {
    200: ChangePage;
};

export type PullChangesResponse = PullChangesResponses[keyof PullChangesResponses];

export type ListMapTagsData = {
    body?: never;
    path?: never;
    query: {
        bbox: string;
        category?: 'restaurant' | 'place' | 'historical';
        /**
         * `others` is everyone but the caller.
         */
        ownerScope?: 'mine' | 'friends' | 'others';
        subcategory?: string;
        visitStatus?: 'visited' | 'planned';
    };
    url: '/tags';
};

export type ListMapTagsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListMapTagsError = ListMapTagsErrors[keyof ListMapTagsErrors];

export type ListMapTagsResponses = {
    200: TagPinPage;
};

export type ListMapTagsResponse = ListMapTagsResponses[keyof ListMapTagsResponses];

export type CreateTagData = {
    body: TagCreateRequest;
    path?: never;
    query?: never;
    url: '/tags';
};

export type CreateTagErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type CreateTagError = CreateTagErrors[keyof CreateTagErrors];

export type CreateTagResponses = {
    201: Tag;
};

export type CreateTagResponse = CreateTagResponses[keyof CreateTagResponses];

export type DeleteTagData = {
    body?: never;
    path: {
        tagId: string;
    };
    query?: never;
    url: '/tags/{tagId}';
};

export type DeleteTagErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DeleteTagError = DeleteTagErrors[keyof DeleteTagErrors];

export type DeleteTagResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteTagResponse = DeleteTagResponses[keyof DeleteTagResponses];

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

export type UpdateTagData = {
    body?: PatchedTagUpdateRequest;
    path: {
        tagId: string;
    };
    query?: never;
    url: '/tags/{tagId}';
};

export type UpdateTagErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type UpdateTagError = UpdateTagErrors[keyof UpdateTagErrors];

export type UpdateTagResponses = {
    200: Tag;
};

export type UpdateTagResponse = UpdateTagResponses[keyof UpdateTagResponses];

export type ListFeedTagsData = {
    body?: never;
    path?: never;
    query?: {
        category?: 'restaurant' | 'place' | 'historical';
        cursor?: string;
        lat?: number;
        lng?: number;
        ownerId?: string;
        /**
         * `others` is everyone but the caller.
         */
        ownerScope?: 'mine' | 'friends' | 'others';
        segment?: 'mine' | 'friends' | 'nearby';
        subcategory?: string;
        visitStatus?: 'visited' | 'planned';
    };
    url: '/tags/feed';
};

export type ListFeedTagsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListFeedTagsError = ListFeedTagsErrors[keyof ListFeedTagsErrors];

export type ListFeedTagsResponses = {
    200: TagPage;
};

export type ListFeedTagsResponse = ListFeedTagsResponses[keyof ListFeedTagsResponses];

export type ListNearTagsData = {
    body?: never;
    path?: never;
    query: {
        category?: 'restaurant' | 'place' | 'historical';
        cursor?: string;
        lat: number;
        lng: number;
        /**
         * `others` is everyone but the caller.
         */
        ownerScope?: 'mine' | 'friends' | 'others';
        subcategory?: string;
        visitStatus?: 'visited' | 'planned';
    };
    url: '/tags/near';
};

export type ListNearTagsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListNearTagsError = ListNearTagsErrors[keyof ListNearTagsErrors];

export type ListNearTagsResponses = {
    200: NearTagPage;
};

export type ListNearTagsResponse = ListNearTagsResponses[keyof ListNearTagsResponses];

export type ListPopularTagsData = {
    body?: never;
    path?: never;
    query: {
        bbox: string;
        category?: 'restaurant' | 'place' | 'historical';
        /**
         * `others` is everyone but the caller.
         */
        ownerScope?: 'mine' | 'friends' | 'others';
        subcategory?: string;
        visitStatus?: 'visited' | 'planned';
    };
    url: '/tags/popular';
};

export type ListPopularTagsErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type ListPopularTagsError = ListPopularTagsErrors[keyof ListPopularTagsErrors];

export type ListPopularTagsResponses = {
    200: TagPage;
};

export type ListPopularTagsResponse = ListPopularTagsResponses[keyof ListPopularTagsResponses];

export type SearchUsersData = {
    body?: never;
    path?: never;
    query: {
        handle: string;
    };
    url: '/users';
};

export type SearchUsersErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type SearchUsersError = SearchUsersErrors[keyof SearchUsersErrors];

export type SearchUsersResponses = {
    200: UserSummaryPage;
};

export type SearchUsersResponse = SearchUsersResponses[keyof SearchUsersResponses];

export type DownloadAvatarData = {
    body?: never;
    path: {
        userId: string;
        version: string;
    };
    query?: never;
    url: '/users/{userId}/avatar/{version}';
};

export type DownloadAvatarErrors = {
    /**
     * The request was refused or failed.
     */
    default: ErrorBody;
};

export type DownloadAvatarError = DownloadAvatarErrors[keyof DownloadAvatarErrors];

export type DownloadAvatarResponses = {
    200: Blob | File;
};

export type DownloadAvatarResponse = DownloadAvatarResponses[keyof DownloadAvatarResponses];

openapi: 3.0.3
info:
  title: Pinfolio API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: logIn
      description: Ignores the Authorization header, so that a revoked token cannot
        prevent a sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logOut
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/magic:
    post:
      operationId: requestMagicLink
      description: Ignores the Authorization header, so that a revoked token cannot
        prevent a sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/magic/verify:
    post:
      operationId: verifyMagicLink
      description: Ignores the Authorization header, so that a revoked token cannot
        prevent a sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MagicLinkSession'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/signup:
    post:
      operationId: signUp
      description: Ignores the Authorization header, so that a revoked token cannot
        prevent a sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /blocks:
    get:
      operationId: listBlocks
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createBlock
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /blocks/{userId}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /exports/{exportFormat}:
    get:
      operationId: downloadExport
      parameters:
      - in: path
        name: exportFormat
        schema:
          type: string
          enum:
          - csv
          - geojson
          - kml
          - zip
        required: true
      tags:
      - exports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
            application/geo+json:
              schema:
                type: object
                additionalProperties: {}
            application/vnd.google-earth.kml+xml:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /friendships:
    get:
      operationId: listFriendships
      tags:
      - friendships
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendshipPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createFriendship
      tags:
      - friendships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FriendshipCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /friendships/{friendshipId}:
    patch:
      operationId: updateFriendship
      parameters:
      - in: path
        name: friendshipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friendships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFriendshipUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteFriendship
      parameters:
      - in: path
        name: friendshipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friendships
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /geo/reverse:
    get:
      operationId: getAddress
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geo
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Address'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /geo/search:
    get:
      operationId: searchPlaces
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With lng, raises the rank of nearby places.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - geo
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceResults'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 while PostgreSQL is reachable, and 503 otherwise. Redis
        is not required.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /imports:
    get:
      operationId: listImports
      description: List the confirmed imports of the last 30 days, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createImport
      description: Parse a file and return its preview. Nothing is written until it
        is confirmed.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /imports/{importId}:
    get:
      operationId: getImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /imports/{importId}/confirm:
    post:
      operationId: confirmImport
      description: Start a previewed import or resume a failed one. Repeating the
        call changes nothing.
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportConfirmationRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lists:
    get:
      operationId: listLists
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: Takes precedence over ownerScope.
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          type: string
          default: mine
          minLength: 1
      tags:
      - lists
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagListPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createList
      tags:
      - lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lists/{listId}:
    get:
      operationId: getList
      parameters:
      - in: path
        name: listId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagListDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateList
      parameters:
      - in: path
        name: listId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteList
      parameters:
      - in: path
        name: listId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCurrentUser
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteCurrentUser
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/avatar:
    put:
      operationId: uploadAvatar
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AvatarUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAvatar
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/password:
    put:
      operationId: setPassword
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /photos:
    post:
      operationId: uploadPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoId}:
    delete:
      operationId: deletePhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoId}/{size}:
    get:
      operationId: downloadPhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: size
        schema:
          type: string
          enum:
          - feed
          - full
          - thumbnail
        required: true
      tags:
      - photos
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /saves:
    get:
      operationId: listSaves
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: listId
        schema:
          type: string
          format: uuid
      - in: query
        name: ownerScope
        schema:
          enum:
          - others
          type: string
          minLength: 1
        description: Leaves out the saves of the caller's own tags.
      - in: query
        name: tagId
        schema:
          type: string
          format: uuid
      tags:
      - saves
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createSave
      tags:
      - saves
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteSave
      parameters:
      - in: query
        name: listId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: saveId
        schema:
          type: string
          format: uuid
        description: A later create or removal with this id has no effect.
      - in: query
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saves
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /search:
    get:
      operationId: searchTags
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - place
          - historical
          type: string
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          - others
          type: string
          minLength: 1
        description: '`others` is everyone but the caller.'
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: Keywords, without the place.
        required: true
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
      - in: query
        name: visitStatus
        schema:
          enum:
          - visited
          - planned
          type: string
          minLength: 1
      tags:
      - search
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /sync:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The nextCursor value of the previous pull.
      tags:
      - sync
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tags:
    get:
      operationId: listMapTags
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        required: true
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - place
          - historical
          type: string
          minLength: 1
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          - others
          type: string
          minLength: 1
        description: '`others` is everyone but the caller.'
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
      - in: query
        name: visitStatus
        schema:
          enum:
          - visited
          - planned
          type: string
          minLength: 1
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPinPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTag
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tags/{tagId}:
    get:
      operationId: getTag
      parameters:
      - in: path
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTag
      parameters:
      - in: path
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTagUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTag
      parameters:
      - in: path
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /tags/feed:
    get:
      operationId: listFeedTags
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - place
          - historical
          type: string
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          - others
          type: string
          minLength: 1
        description: '`others` is everyone but the caller.'
      - in: query
        name: segment
        schema:
          enum:
          - mine
          - friends
          - nearby
          type: string
          minLength: 1
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
      - in: query
        name: visitStatus
        schema:
          enum:
          - visited
          - planned
          type: string
          minLength: 1
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tags/near:
    get:
      operationId: listNearTags
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - place
          - historical
          type: string
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          - others
          type: string
          minLength: 1
        description: '`others` is everyone but the caller.'
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
      - in: query
        name: visitStatus
        schema:
          enum:
          - visited
          - planned
          type: string
          minLength: 1
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearTagPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tags/popular:
    get:
      operationId: listPopularTags
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        required: true
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - place
          - historical
          type: string
          minLength: 1
      - in: query
        name: ownerScope
        schema:
          enum:
          - mine
          - friends
          - others
          type: string
          minLength: 1
        description: '`others` is everyone but the caller.'
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
      - in: query
        name: visitStatus
        schema:
          enum:
          - visited
          - planned
          type: string
          minLength: 1
      tags:
      - tags
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users:
    get:
      operationId: searchUsers
      parameters:
      - in: query
        name: handle
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserSummaryPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{userId}/avatar/{version}:
    get:
      operationId: downloadAvatar
      description: A blocker still gets the avatar of a user whom they blocked, for
        the Blocked users screen.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: version
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Address:
      type: object
      properties:
        address:
          type: string
        city:
          type: string
          nullable: true
        country:
          type: string
          nullable: true
        countryCode:
          type: string
          nullable: true
      required:
      - address
      - city
      - country
      - countryCode
    AvatarUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Block:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - user
    BlockCreateRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    BlockPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - nextCursor
      - results
    Category:
      enum:
      - restaurant
      - place
      - historical
      type: string
    ChangePage:
      type: object
      properties:
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        lists:
          type: array
          items:
            $ref: '#/components/schemas/TagList'
        deletedTagIds:
          type: array
          items:
            type: string
            format: uuid
        deletedListIds:
          type: array
          items:
            type: string
            format: uuid
        user:
          $ref: '#/components/schemas/CurrentUser'
        nextCursor:
          type: string
        hasMore:
          type: boolean
      required:
      - deletedListIds
      - deletedTagIds
      - hasMore
      - lists
      - nextCursor
      - tags
      - user
    Coordinates:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    CurrentUser:
      type: object
      description: The signed-in user's own account.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        email:
          type: string
        theme:
          $ref: '#/components/schemas/ThemeName'
        defaultVisibility:
          $ref: '#/components/schemas/Visibility'
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - avatarUrl
      - createdAt
      - defaultVisibility
      - displayName
      - email
      - handle
      - hasPassword
      - id
      - theme
    Friendship:
      type: object
      description: A friendship or a friend request, as the requesting user sees it.
      properties:
        id:
          type: string
          format: uuid
        fromId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/FriendshipStatus'
        otherUser:
          $ref: '#/components/schemas/UserSummary'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - fromId
      - id
      - otherUser
      - status
      - toId
    FriendshipCreateRequest:
      type: object
      properties:
        toId:
          type: string
          format: uuid
      required:
      - toId
    FriendshipPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Friendship'
      required:
      - nextCursor
      - results
    FriendshipStatus:
      enum:
      - pending
      - accepted
      - declined
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportConfirmationRequest:
      type: object
      properties:
        visibility:
          allOf:
          - $ref: '#/components/schemas/Visibility'
          default: private
    ImportDetail:
      type: object
      description: '`placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.'
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatus'
        visibility:
          $ref: '#/components/schemas/Visibility'
        placeCount:
          type: integer
        newCount:
          type: integer
        duplicateCount:
          type: integer
        unlocatedCount:
          type: integer
        listCount:
          type: integer
        importedCount:
          type: integer
          description: Rises to newCount while the import runs.
        createdAt:
          type: string
          format: date-time
        unlocatedPlaces:
          type: array
          items:
            $ref: '#/components/schemas/UnlocatedPlace'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/ImportNotice'
      required:
      - createdAt
      - duplicateCount
      - fileName
      - id
      - importedCount
      - listCount
      - newCount
      - notices
      - placeCount
      - status
      - unlocatedCount
      - unlocatedPlaces
      - visibility
    ImportNotice:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ImportNoticeCode'
        subject:
          type: string
          description: The name of the record, list or file.
      required:
      - code
      - subject
    ImportNoticeCode:
      enum:
      - duplicate
      - not_a_point
      - linked_file
      - unrelated_file
      - unreadable_file
      - extra_cells
      - invalid_position
      - invalid_rating
      - rounded_rating
      - invalid_date
      - ambiguous_date
      - shortened_title
      - shortened_address
      - shortened_note
      - shortened_labels
      - shortened_list
      - linked_photos
      type: string
    ImportPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportSummary'
      required:
      - nextCursor
      - results
    ImportStatus:
      enum:
      - previewed
      - running
      - completed
      - failed
      type: string
    ImportSummary:
      type: object
      description: '`placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`.'
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatus'
        visibility:
          $ref: '#/components/schemas/Visibility'
        placeCount:
          type: integer
        newCount:
          type: integer
        duplicateCount:
          type: integer
        unlocatedCount:
          type: integer
        listCount:
          type: integer
        importedCount:
          type: integer
          description: Rises to newCount while the import runs.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - duplicateCount
      - fileName
      - id
      - importedCount
      - listCount
      - newCount
      - placeCount
      - status
      - unlocatedCount
      - visibility
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ListCreateRequest:
      type: object
      description: Repeating an `id` returns the stored list unchanged.
      properties:
        description:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/Visibility'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        createdAt:
          type: string
          format: date-time
      required:
      - name
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        isPasswordReset:
          type: boolean
          default: false
      required:
      - email
    MagicLinkSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
        passwordPrompt:
          allOf:
          - $ref: '#/components/schemas/PasswordPrompt'
          nullable: true
      required:
      - passwordPrompt
      - token
      - user
    MagicLinkVerificationRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
        theme:
          allOf:
          - $ref: '#/components/schemas/ThemeName'
          default: light
          description: Applies only to a new account.
        expectedEmail:
          type: string
          format: email
          minLength: 1
          description: A link for any other address is refused and stays valid.
          maxLength: 254
      required:
      - token
    NearTagPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        radiusMeters:
          type: integer
      required:
      - nextCursor
      - radiusMeters
      - results
    NewSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - token
      - user
    PasswordPrompt:
      enum:
      - reset
      - revoked
      type: string
    PasswordUpdateRequest:
      type: object
      properties:
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
        currentPassword:
          type: string
          minLength: 1
          description: Required unless the account has no password or a reset link
            began the session.
          maxLength: 128
      required:
      - newPassword
    PatchedFriendshipUpdateRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/FriendshipStatus'
    PatchedListUpdateRequest:
      type: object
      description: '`tagIds` only orders the list. Saves add and remove tags.'
      properties:
        description:
          type: string
          nullable: true
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/Visibility'
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 60
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
    PatchedProfileUpdateRequest:
      type: object
      properties:
        handle:
          type: string
          minLength: 1
          pattern: ^[a-z0-9_]{3,24}$
        displayName:
          type: string
          minLength: 1
          maxLength: 50
        theme:
          $ref: '#/components/schemas/ThemeName'
        defaultVisibility:
          $ref: '#/components/schemas/Visibility'
    PatchedTagUpdateRequest:
      type: object
      description: '`lat` and `lng` change together, as do `category` and `subcategory`.'
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          maxLength: 300
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          nullable: true
          minLength: 1
        labels:
          type: array
          items:
            type: string
            minLength: 1
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 1000
        visibility:
          $ref: '#/components/schemas/Visibility'
        visitStatus:
          $ref: '#/components/schemas/VisitStatus'
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        updatedAt:
          type: string
          format: date-time
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
        feedUrl:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - feedUrl
      - height
      - id
      - thumbnailUrl
      - url
      - width
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
    Place:
      type: object
      properties:
        label:
          type: string
        bbox:
          type: array
          items:
            type: number
            format: double
          description: minLng, minLat, maxLng, maxLat. minLng > maxLng crosses the
            antimeridian.
          maxItems: 4
          minItems: 4
        center:
          $ref: '#/components/schemas/Coordinates'
        placeType:
          $ref: '#/components/schemas/PlaceType'
        countryCode:
          type: string
        isExactMatch:
          type: boolean
          description: False when the query was completed or corrected.
      required:
      - bbox
      - center
      - countryCode
      - isExactMatch
      - label
      - placeType
    PlaceResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - results
    PlaceType:
      enum:
      - country
      - region
      - town
      - neighbourhood
      type: string
    ReportCreateRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - reason
      - targetId
      - targetType
    ReportReason:
      enum:
      - spam
      - offensive
      - wrongLocation
      - other
      type: string
    ReportTargetType:
      enum:
      - tag
      - list
      - user
      type: string
    Save:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        listId:
          type: string
          format: uuid
        tagId:
          type: string
          format: uuid
        savedAt:
          type: string
          format: date-time
        tag:
          $ref: '#/components/schemas/Tag'
      required:
      - id
      - listId
      - savedAt
      - tag
      - tagId
      - userId
    SaveCreateRequest:
      type: object
      description: With an `id`, a delayed repeat of the request cannot restore a
        removed save.
      properties:
        listId:
          type: string
          format: uuid
        tagId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
      required:
      - listId
      - tagId
    SavePage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Save'
      required:
      - nextCursor
      - results
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        theme:
          allOf:
          - $ref: '#/components/schemas/ThemeName'
          default: light
      required:
      - email
      - password
    Tag:
      type: object
      description: The fields that the map read and the full tag have in common.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        city:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          nullable: true
        labels:
          type: array
          items:
            type: string
        rating:
          type: integer
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        visitStatus:
          $ref: '#/components/schemas/VisitStatus'
        saveCount:
          type: integer
        owner:
          $ref: '#/components/schemas/UserSummary'
        country:
          type: string
          nullable: true
        note:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - category
      - city
      - country
      - createdAt
      - id
      - labels
      - lat
      - lng
      - note
      - owner
      - ownerId
      - photos
      - rating
      - saveCount
      - subcategory
      - title
      - updatedAt
      - visibility
      - visitStatus
    TagCreateRequest:
      type: object
      description: Repeating an `id` returns the stored tag unchanged.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          maxLength: 300
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          nullable: true
          minLength: 1
        labels:
          type: array
          items:
            type: string
            minLength: 1
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 1000
        visibility:
          $ref: '#/components/schemas/Visibility'
        visitStatus:
          $ref: '#/components/schemas/VisitStatus'
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - lat
      - lng
      - title
    TagList:
      type: object
      description: A list whose tags, count and cover are those that the caller may
        read.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/UserSummary'
        name:
          type: string
        description:
          type: string
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tagIds:
          type: array
          items:
            type: string
            format: uuid
        tagCount:
          type: integer
        unavailableTagCount:
          type: integer
        coverPhotoUrl:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - coverPhotoUrl
      - createdAt
      - description
      - id
      - name
      - owner
      - ownerId
      - tagCount
      - tagIds
      - unavailableTagCount
      - updatedAt
      - visibility
    TagListDetail:
      type: object
      description: A list whose tags, count and cover are those that the caller may
        read.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/UserSummary'
        name:
          type: string
        description:
          type: string
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tagIds:
          type: array
          items:
            type: string
            format: uuid
        tagCount:
          type: integer
        unavailableTagCount:
          type: integer
        coverPhotoUrl:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
      required:
      - coverPhotoUrl
      - createdAt
      - description
      - id
      - name
      - owner
      - ownerId
      - tagCount
      - tagIds
      - tags
      - unavailableTagCount
      - updatedAt
      - visibility
    TagListPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TagList'
      required:
      - nextCursor
      - results
    TagPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
      required:
      - nextCursor
      - results
    TagPin:
      type: object
      description: The fields that the map read and the full tag have in common.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        city:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          nullable: true
        labels:
          type: array
          items:
            type: string
        rating:
          type: integer
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        visitStatus:
          $ref: '#/components/schemas/VisitStatus'
        saveCount:
          type: integer
        thumbnailUrl:
          type: string
          nullable: true
      required:
      - address
      - category
      - city
      - id
      - labels
      - lat
      - lng
      - ownerId
      - rating
      - saveCount
      - subcategory
      - thumbnailUrl
      - title
      - visibility
      - visitStatus
    TagPinPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TagPin'
        isTruncated:
          type: boolean
          description: True when results is a sample, so that cluster counts are lower
            bounds.
      required:
      - isTruncated
      - nextCursor
      - results
    ThemeName:
      enum:
      - dark
      - light
      type: string
    UnlocatedPlace:
      type: object
      description: A record without exact coordinates. Create its tag with this `id`
        to resolve it.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        address:
          type: string
        note:
          type: string
        labels:
          type: array
          items:
            type: string
        rating:
          type: integer
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          nullable: true
        visitStatus:
          $ref: '#/components/schemas/VisitStatus'
        listIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - address
      - category
      - id
      - labels
      - listIds
      - note
      - rating
      - subcategory
      - title
      - visitStatus
    UserSummary:
      type: object
      description: Everything that one user may know about another.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
      required:
      - avatarUrl
      - displayName
      - handle
      - id
    UserSummaryPage:
      type: object
      description: The base of every collection response. A subclass declares `results`.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
      required:
      - nextCursor
      - results
    Visibility:
      enum:
      - public
      - friends
      - private
      type: string
    VisitStatus:
      enum:
      - visited
      - planned
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - message
      - fieldErrors
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'

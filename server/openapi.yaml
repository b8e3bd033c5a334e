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
    Category:
      enum:
      - restaurant
      - place
      - historical
      type: string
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
    ThemeName:
      enum:
      - dark
      - light
      type: string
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

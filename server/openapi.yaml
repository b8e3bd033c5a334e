openapi: 3.0.3
info:
  title: Pinfolio API
  version: 1.0.0
paths:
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
    Category:
      enum:
      - restaurant
      - place
      - historical
      type: string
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

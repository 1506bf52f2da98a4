openapi: 3.0.3
info:
  title: Doorstep API
  version: 1.0.0
paths:
  /attachments/{id}:
    get:
      operationId: getAttachment
      description: Returns the image to a caller who may see its job.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/login:
    post:
      operationId: login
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
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/logout:
    post:
      operationId: logout
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      description: The reply is the same whether or not `email` has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/magic-link/verify:
    post:
      operationId: verifyMagicLink
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /clients:
    get:
      operationId: listClients
      description: Ordered by name. `ids` replaces the other filters.
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: ids
        schema:
          type: string
        description: At most 200 comma-separated UUIDs.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - clients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createClient
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /clients/{client_id}:
    get:
      operationId: getClient
      parameters:
      - in: path
        name: client_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    patch:
      operationId: updateClient
      parameters:
      - in: path
        name: client_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClientWriteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /concerns:
    get:
      operationId: listConcerns
      description: Unresolved concerns, newest first.
      parameters:
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      tags:
      - concerns
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenConcernList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /concerns/{id}/resolve:
    post:
      operationId: resolveConcern
      description: Resolves the concern with a new note.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - concerns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteTextRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /corrections:
    post:
      operationId: createCorrection
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /events:
    post:
      operationId: createEvent
      description: Stores a check-in or check-out from anyone who is, or was, assigned
        to the job.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /events/{id}/review:
    post:
      operationId: reviewEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventReviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlaggedEvent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exceptions:
    get:
      operationId: listExceptions
      description: Flagged events, newest first. `from` and `to` bound `occurred_at`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: review
        schema:
          enum:
          - pending
          - accepted
          - queried
          type: string
          minLength: 1
        description: By default, both pending and queried events.
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      tags:
      - exceptions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlaggedEventList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exceptions/accept:
    post:
      operationId: acceptExceptions
      description: Accepts several events. Skips those that need a correction first.
      tags:
      - exceptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptanceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptanceResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exceptions/counts:
    get:
      operationId: getExceptionCounts
      description: Counts of unresolved events. `from` and `to` bound `occurred_at`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      tags:
      - exceptions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExceptionCounts'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exports:
    post:
      operationId: createExport
      description: Returns a short-lived URL of a CSV file with one row for each visit
        in the range.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exports/visits.csv:
    get:
      operationId: downloadExport
      description: Streams the CSV file. The token in the URL takes the place of a
        bearer token.
      parameters:
      - in: query
        name: token
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - exports
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '410':
          content:
            text/plain:
              schema:
                type: string
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Succeeds while the server can query its database.
      tags:
      - health
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /job-summaries:
    get:
      operationId: listJobSummaries
      parameters:
      - in: query
        name: client_id
        schema:
          type: string
          format: uuid
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: query
        name: ids
        schema:
          type: string
        description: At most 200 comma-separated UUIDs.
      - in: query
        name: include_open
        schema:
          type: boolean
          default: false
        description: Adds the jobs of any date with a visit that is still open.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      - in: query
        name: worker_id
        schema:
          type: string
          format: uuid
      tags:
      - job-summaries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs:
    get:
      operationId: listJobs
      description: Jobs in start order. A worker gets one page, with their open visit
        whatever its date.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: query
        name: ids
        schema:
          type: string
        description: At most 200 comma-separated UUIDs.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createJob
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}:
    get:
      operationId: getJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    patch:
      operationId: updateJob
      description: Edits a scheduled job. `tasks` replaces the checklist. The client
        cannot change.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedJobUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteJob
      description: Hides a scheduled job that has no recorded visit. Its row is kept.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}/cancel:
    post:
      operationId: cancelJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}/following:
    post:
      operationId: updateFollowingJobs
      description: Applies a new pattern to this job and the later unstarted jobs
        of its series.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}/following/cancel:
    post:
      operationId: cancelFollowingJobs
      description: Ends the series and cancels its unstarted jobs from this one on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CancelledCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}/history:
    get:
      operationId: listJobHistory
      description: Changes to the job and reviews of its events, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /jobs/{id}/route:
    post:
      operationId: findJobRoute
      description: The route to the client. The position goes in the body to stay
        out of access logs.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoordinatesRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /me/password:
    post:
      operationId: changePassword
      description: |-
        `current_password` is not needed for a first password, or within 15 minutes of a sign-in by
        magic link. Every earlier refresh token is revoked.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /messages:
    get:
      operationId: listMessages
      description: Each page is in arrival order. The first is the newest, and `next`
        is older.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
      - in: query
        name: ids
        schema:
          type: string
        description: At most 200 comma-separated UUIDs.
      - in: query
        name: thread_worker_id
        schema:
          type: string
          format: uuid
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: sendMessage
      description: A repeated `client_msg_id` gets 200 with the stored message.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /notes:
    post:
      operationId: createNote
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /photos:
    post:
      operationId: createPhoto
      description: Stores a photo. Each worker who is, or was, assigned to the job
        can add four.
      tags:
      - photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /reassignment-candidates:
    get:
      operationId: listReassignmentCandidates
      description: 'Lists who could take the jobs `ids`: free workers first, by visits
        to those clients.'
      parameters:
      - in: query
        name: ids
        schema:
          type: string
        description: At most 200 comma-separated UUIDs.
        required: true
      tags:
      - reassignment-candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReassignmentCandidateList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /reassignments:
    post:
      operationId: reassignJobs
      description: Assigns all of the jobs to one worker, or none of them.
      tags:
      - reassignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReassignmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /series:
    post:
      operationId: createSeries
      description: Books a repeating job 12 weeks ahead. A 409 lists the dates that
        overlap other jobs.
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /series-conflicts:
    get:
      operationId: listSeriesConflicts
      description: Lists the dates that could not be booked when their series was
        extended.
      parameters:
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      tags:
      - series-conflicts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeriesConflictList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /series-conflicts/{id}/dismiss:
    post:
      operationId: dismissSeriesConflict
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - series-conflicts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /series/{id}:
    get:
      operationId: getSeries
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - series
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /signatures:
    post:
      operationId: createSignature
      description: Draws the strokes and stores them as a PNG.
      tags:
      - signatures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignatureWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /task-results:
    post:
      operationId: createTaskResult
      tags:
      - task-results
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskResultWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: The sender has already stored a record with this id.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /threads:
    get:
      operationId: listThreads
      parameters:
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - threads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /threads/{worker_id}/read:
    post:
      operationId: markThreadRead
      parameters:
      - in: path
        name: worker_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /threads/unread:
    get:
      operationId: getUnreadCount
      tags:
      - threads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timesheets:
    get:
      operationId: listTimesheets
      description: Lists the totals of each worker with a visit in the range. A worker
        gets their own.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - timesheets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimesheetList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timesheets/{worker_id}:
    get:
      operationId: listTimesheetVisits
      description: Lists the visits behind one worker's totals, oldest first.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: worker_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimesheetVisitList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /unfinished-jobs:
    get:
      operationId: getUnfinishedJobs
      description: The jobs that archiving a client or disabling a worker would leave
        behind.
      parameters:
      - in: query
        name: client_id
        schema:
          type: string
          format: uuid
      - in: query
        name: worker_id
        schema:
          type: string
          format: uuid
      tags:
      - unfinished-jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnfinishedJobs'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /unfinished-jobs/cancel:
    post:
      operationId: cancelUnfinishedJobs
      description: Cancels the future scheduled jobs of a client or a worker.
      tags:
      - unfinished-jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkCancellationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CancelledCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /workers:
    get:
      operationId: listWorkers
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
          default: 0
      - in: query
        name: role
        schema:
          enum:
          - worker
          - coordinator
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 254
      tags:
      - workers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkerList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createWorker
      description: Creates an account of either role and mails its invitation.
      tags:
      - workers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worker'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /workers/{worker_id}:
    get:
      operationId: getWorker
      parameters:
      - in: path
        name: worker_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worker'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    patch:
      operationId: updateWorker
      description: '`email` can change only while the invitation is pending, which
        mails a new one.'
      parameters:
      - in: path
        name: worker_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkerRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worker'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /workers/{worker_id}/invitation:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: worker_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workers
      security:
      - jwtAuth: []
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
components:
  schemas:
    AcceptanceRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - ids
    AcceptanceResult:
      type: object
      properties:
        accepted_ids:
          type: array
          items:
            type: string
            format: uuid
        skipped_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - accepted_ids
      - skipped_ids
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        details:
          type: object
          additionalProperties: {}
      required:
      - code
      - details
      - message
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/AttachmentKind'
        signer_name:
          type: string
        occurred_at:
          type: string
          format: date-time
      required:
      - author_id
      - id
      - job_id
      - kind
      - occurred_at
      - signer_name
    AttachmentKind:
      enum:
      - photo
      - signature
      type: string
    AttendanceStatus:
      enum:
      - none
      - checked_in
      - checked_out
      type: string
    AuditAction:
      enum:
      - created
      - updated
      - cancelled
      - deleted
      - restored
      - missed
      - reviewed
      type: string
    AuditChange:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/JobHistoryField'
        old_value:
          type: string
          nullable: true
        new_value:
          type: string
          nullable: true
      required:
      - field
      - new_value
      - old_value
    AuditEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
        action:
          $ref: '#/components/schemas/AuditAction'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
      required:
      - action
      - author_name
      - changes
      - created_at
      - id
    AuditEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          nullable: true
    BulkCancellationRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        cancellation_reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - cancellation_reason
    CancellationRequest:
      type: object
      properties:
        cancellation_reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - cancellation_reason
    CancelledCount:
      type: object
      properties:
        cancelled_count:
          type: integer
      required:
      - cancelled_count
    Client:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        org_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        address:
          type: string
          maxLength: 300
        suburb:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        geofence_m:
          type: integer
          maximum: 32767
          minimum: 0
        access_notes:
          type: string
          maxLength: 2000
        care_notes:
          type: string
          maxLength: 2000
        archived:
          type: boolean
        external_id:
          type: string
          maxLength: 64
        geocode_status:
          $ref: '#/components/schemas/GeocodeStatus'
        has_confirmed_location:
          type: boolean
      required:
      - access_notes
      - address
      - archived
      - care_notes
      - external_id
      - geocode_status
      - geofence_m
      - has_confirmed_location
      - id
      - lat
      - lng
      - name
      - org_id
      - suburb
    ClientCreateRequest:
      type: object
      description: '`lat` and `lng` set or confirm the pin. A new `address` without
        them clears it.'
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the stored client, unchanged.
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 300
        suburb:
          type: string
          maxLength: 120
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
        geofence_m:
          type: integer
          maximum: 1000
          minimum: 50
        access_notes:
          type: string
          maxLength: 2000
        care_notes:
          type: string
          maxLength: 2000
        archived:
          type: boolean
        external_id:
          type: string
          maxLength: 64
      required:
      - address
      - name
    ClientList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Client'
        next:
          type: string
          nullable: true
    Concern:
      enum:
      - general
      - no_answer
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
    CoordinatesRequest:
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
    Correction:
      type: object
      properties:
        worker_id:
          type: string
          format: uuid
        corrected_start:
          type: string
          format: date-time
          nullable: true
        corrected_end:
          type: string
          format: date-time
          nullable: true
        reason:
          $ref: '#/components/schemas/CorrectionReason'
      required:
      - corrected_end
      - corrected_start
      - reason
      - worker_id
    CorrectionReason:
      enum:
      - forgot_check_in
      - forgot_check_out
      - device_problem
      - wrong_time
      - other
      - visit_did_not_happen
      type: string
    CorrectionWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
        job_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/CorrectionReason'
        corrected_start:
          type: string
          format: date-time
          nullable: true
        corrected_end:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - id
      - job_id
      - reason
      - worker_id
    ErrorCode:
      enum:
      - validation_error
      - invalid_credentials
      - not_authenticated
      - account_disabled
      - permission_denied
      - not_found
      - method_not_allowed
      - throttled
      - payload_too_large
      - server_error
      - service_unavailable
      - magic_link_invalid
      - magic_link_expired
      - magic_link_used
      - last_coordinator
      - job_overlap
      - series_overlap
      - invalid_transition
      - correction_required
      - invalid_image
      - image_too_large
      - route_unavailable
      type: string
    EventKind:
      enum:
      - check_in
      - check_out
      type: string
    EventReviewRequest:
      type: object
      properties:
        review:
          $ref: '#/components/schemas/ReviewDecision'
        review_comment:
          type: string
          nullable: true
          maxLength: 1000
      required:
      - review
    EventWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/EventKind'
        occurred_at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracy_m:
          type: number
          format: double
          minimum: 0
          nullable: true
        is_mock_location:
          type: boolean
        auto:
          type: boolean
        chained_from:
          type: string
          format: uuid
          nullable: true
        exception_reason:
          allOf:
          - $ref: '#/components/schemas/ExceptionReason'
          nullable: true
        exception_text:
          type: string
          nullable: true
          maxLength: 500
        device_sent_at:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - job_id
      - kind
      - occurred_at
    ExceptionCounts:
      type: object
      properties:
        pending:
          type: integer
        queried:
          type: integer
        answered:
          type: integer
          description: The `queried` events with a `latest_reply`.
      required:
      - answered
      - pending
      - queried
    ExceptionReason:
      enum:
      - wrong_address
      - client_elsewhere
      - gps_poor
      - no_permission
      - other
      type: string
    Export:
      type: object
      properties:
        url:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - url
    ExportWriteRequest:
      type: object
      description: The half-open interval from `from` to `to`.
      properties:
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        time_zone:
          type: string
          minLength: 1
          description: An IANA name, such as Australia/Sydney.
      required:
      - from
      - time_zone
      - to
    FlaggedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        kind:
          $ref: '#/components/schemas/EventKind'
        occurred_at:
          type: string
          format: date-time
        recorded_at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracy_m:
          type: number
          format: double
          nullable: true
        distance_m:
          type: number
          format: double
          nullable: true
        within_fence:
          type: boolean
        auto:
          type: boolean
        is_mock_location:
          type: boolean
        exception_reason:
          allOf:
          - $ref: '#/components/schemas/ExceptionReason'
          nullable: true
        exception_text:
          type: string
          nullable: true
        review:
          $ref: '#/components/schemas/Review'
        review_comment:
          type: string
          nullable: true
        review_flags:
          type: array
          items:
            $ref: '#/components/schemas/ReviewFlag'
        client_address:
          type: string
        client_lat:
          type: number
          format: double
          nullable: true
        client_lng:
          type: number
          format: double
          nullable: true
        client_geofence_m:
          type: integer
        client_id:
          type: string
          format: uuid
        client_name:
          type: string
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        latest_reply:
          allOf:
          - $ref: '#/components/schemas/QueryReply'
          nullable: true
      required:
      - accuracy_m
      - auto
      - client_address
      - client_geofence_m
      - client_id
      - client_lat
      - client_lng
      - client_name
      - distance_m
      - exception_reason
      - exception_text
      - id
      - is_mock_location
      - job_id
      - kind
      - lat
      - latest_reply
      - lng
      - occurred_at
      - recorded_at
      - review
      - review_comment
      - review_flags
      - scheduled_end
      - scheduled_start
      - within_fence
      - worker_id
      - worker_name
    FlaggedEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedEvent'
        next:
          type: string
          nullable: true
    GeocodeStatus:
      enum:
      - pending
      - matched
      - needs_confirmation
      - manual
      - not_found
      - failed
      - unavailable
      type: string
    HandoverNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_name:
          type: string
        body:
          type: string
        occurred_at:
          type: string
          format: date-time
        is_concern:
          type: boolean
      required:
      - author_name
      - body
      - id
      - is_concern
      - occurred_at
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/JobStatus'
        attendance_status:
          $ref: '#/components/schemas/AttendanceStatus'
        is_voided:
          type: boolean
          description: The latest correction voids the visit.
        series_id:
          type: string
          format: uuid
          nullable: true
        updated_at:
          type: string
          format: date-time
        org_id:
          type: string
          format: uuid
        chained_from:
          type: string
          format: uuid
          nullable: true
        created_by:
          type: string
          format: uuid
        cancellation_reason:
          type: string
        service_type:
          type: string
        client:
          $ref: '#/components/schemas/JobClient'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        events:
          type: array
          items:
            $ref: '#/components/schemas/VisitEvent'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/VisitNote'
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        handover_notes:
          type: array
          items:
            $ref: '#/components/schemas/HandoverNote'
        are_notes_withheld:
          type: boolean
          description: The caller may not read the access notes and handover notes,
            so both are empty.
      required:
      - are_notes_withheld
      - attachments
      - attendance_status
      - cancellation_reason
      - chained_from
      - client
      - client_id
      - created_by
      - events
      - handover_notes
      - id
      - is_voided
      - notes
      - org_id
      - scheduled_end
      - scheduled_start
      - series_id
      - service_type
      - status
      - tasks
      - updated_at
      - worker_id
      - worker_name
    JobClient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
        suburb:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        geofence_m:
          type: integer
        has_confirmed_location:
          type: boolean
        access_notes:
          type: string
          description: Empty when withheld.
        care_notes:
          type: string
      required:
      - access_notes
      - address
      - care_notes
      - geofence_m
      - has_confirmed_location
      - id
      - lat
      - lng
      - name
      - suburb
    JobHistoryField:
      enum:
      - worker
      - scheduled_start
      - scheduled_end
      - service_type
      - tasks
      - status
      - cancellation_reason
      - event_kind
      - review
      - review_comment
      type: string
    JobList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Job'
        next:
          type: string
          nullable: true
    JobStatus:
      enum:
      - scheduled
      - in_progress
      - completed
      - missed
      - cancelled
      type: string
    JobSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/JobStatus'
        attendance_status:
          $ref: '#/components/schemas/AttendanceStatus'
        is_voided:
          type: boolean
          description: The latest correction voids the visit.
        series_id:
          type: string
          format: uuid
          nullable: true
        updated_at:
          type: string
          format: date-time
        client_name:
          type: string
        suburb:
          type: string
        worker_phone:
          type: string
          nullable: true
        checked_in_at:
          type: string
          format: date-time
          nullable: true
        checked_out_at:
          type: string
          format: date-time
          nullable: true
        is_flagged:
          type: boolean
      required:
      - attendance_status
      - checked_in_at
      - checked_out_at
      - client_id
      - client_name
      - id
      - is_flagged
      - is_voided
      - scheduled_end
      - scheduled_start
      - series_id
      - status
      - suburb
      - updated_at
      - worker_id
      - worker_name
      - worker_phone
    JobSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
        next:
          type: string
          nullable: true
    JobWriteRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        service_type:
          type: string
          maxLength: 80
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskWriteRequest'
          maxItems: 50
      required:
      - client_id
      - scheduled_end
      - scheduled_start
      - worker_id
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
    MagicLinkCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - code
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        thread_worker_id:
          type: string
          format: uuid
        sender_id:
          type: string
          format: uuid
        sender_name:
          type: string
        body:
          type: string
        sent_at:
          type: string
          format: date-time
        recorded_at:
          type: string
          format: date-time
        client_msg_id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - client_msg_id
      - id
      - job_id
      - org_id
      - recorded_at
      - sender_id
      - sender_name
      - sent_at
      - thread_worker_id
    MessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    MessageWriteRequest:
      type: object
      properties:
        client_msg_id:
          type: string
          format: uuid
        thread_worker_id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 1000
        sent_at:
          type: string
          format: date-time
      required:
      - body
      - client_msg_id
      - sent_at
      - thread_worker_id
    NoteTextRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - id
    NoteWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
        job_id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        concern:
          allOf:
          - $ref: '#/components/schemas/Concern'
          nullable: true
      required:
      - body
      - id
      - job_id
      - occurred_at
    OpenConcern:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_name:
          type: string
        body:
          type: string
        occurred_at:
          type: string
          format: date-time
        job_id:
          type: string
          format: uuid
        client_name:
          type: string
        author_id:
          type: string
          format: uuid
        author_phone:
          type: string
          nullable: true
        concern:
          $ref: '#/components/schemas/Concern'
      required:
      - author_id
      - author_name
      - author_phone
      - body
      - client_name
      - concern
      - id
      - job_id
      - occurred_at
    OpenConcernList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenConcern'
        next:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        new_password:
          type: string
          minLength: 8
          maxLength: 128
        current_password:
          type: string
          maxLength: 128
      required:
      - new_password
    PatchedClientWriteRequest:
      type: object
      description: '`lat` and `lng` set or confirm the pin. A new `address` without
        them clears it.'
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 300
        suburb:
          type: string
          maxLength: 120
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
        geofence_m:
          type: integer
          maximum: 1000
          minimum: 50
        access_notes:
          type: string
          maxLength: 2000
        care_notes:
          type: string
          maxLength: 2000
        archived:
          type: boolean
        external_id:
          type: string
          maxLength: 64
    PatchedJobUpdateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        service_type:
          type: string
          maxLength: 80
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskWriteRequest'
          maxItems: 50
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          nullable: true
          maxLength: 30
        large_ui:
          type: boolean
        app_lock:
          type: boolean
    PatchedWorkerRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          nullable: true
          maxLength: 30
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
    PhotoWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        content_base64:
          type: string
          description: JPEG, PNG or WebP; at most 10 MiB and 50 megapixels.
      required:
      - content_base64
      - id
      - job_id
      - occurred_at
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        phone:
          type: string
          nullable: true
          maxLength: 30
        org_id:
          type: string
          format: uuid
          readOnly: true
        organisation_name:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        active:
          type: boolean
          readOnly: true
        large_ui:
          type: boolean
        app_lock:
          type: boolean
        has_password:
          type: boolean
          readOnly: true
      required:
      - active
      - app_lock
      - display_name
      - email
      - has_password
      - id
      - large_ui
      - org_id
      - organisation_name
      - phone
      - role
    QueryReply:
      type: object
      properties:
        body:
          type: string
        occurred_at:
          type: string
          format: date-time
      required:
      - body
      - occurred_at
    ReadMarkerRequest:
      type: object
      properties:
        message_id:
          type: string
          format: uuid
      required:
      - message_id
    ReassignmentCandidate:
      type: object
      properties:
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        is_available:
          type: boolean
        conflict_count:
          type: integer
          description: The worker's jobs that overlap the selected jobs.
        visit_count:
          type: integer
          description: The worker's visits to those jobs' clients.
      required:
      - conflict_count
      - is_available
      - visit_count
      - worker_id
      - worker_name
    ReassignmentCandidateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReassignmentCandidate'
        next:
          type: string
          nullable: true
    ReassignmentRequest:
      type: object
      properties:
        job_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        worker_id:
          type: string
          format: uuid
      required:
      - job_ids
      - worker_id
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refresh
    Review:
      enum:
      - none
      - pending
      - accepted
      - queried
      type: string
    ReviewDecision:
      enum:
      - accepted
      - queried
      type: string
    ReviewFlag:
      enum:
      - outside_fence
      - no_fix
      - poor_accuracy
      - client_not_geocoded
      - mock_location
      - clock_skew
      - outside_time_window
      - job_status_final
      - job_reassigned
      - out_of_sequence
      type: string
    Role:
      enum:
      - worker
      - coordinator
      type: string
    Route:
      type: object
      properties:
        distance_m:
          type: number
          format: double
        duration_s:
          type: number
          format: double
        polyline:
          type: array
          items:
            $ref: '#/components/schemas/Coordinates'
      required:
      - distance_m
      - duration_s
      - polyline
    Series:
      type: object
      description: The pattern from `start_date` on. Dates and times are wall-clock
        values in `time_zone`.
      properties:
        id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        time_zone:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        start_time:
          type: string
          description: HH:MM:SS
        end_time:
          type: string
          description: HH:MM:SS; on the next day if before `start_time`.
        interval_weeks:
          type: integer
        weekdays:
          type: array
          items:
            type: integer
          description: 0 is Monday.
        skipped_dates:
          type: array
          items:
            type: string
            format: date
        service_type:
          type: string
        task_labels:
          type: array
          items:
            type: string
      required:
      - client_id
      - end_date
      - end_time
      - id
      - interval_weeks
      - service_type
      - skipped_dates
      - start_date
      - start_time
      - task_labels
      - time_zone
      - weekdays
      - worker_id
    SeriesConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        series_id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        client_name:
          type: string
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
      required:
      - client_id
      - client_name
      - id
      - scheduled_end
      - scheduled_start
      - series_id
      - worker_id
      - worker_name
    SeriesConflictList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SeriesConflict'
        next:
          type: string
          nullable: true
    SeriesUpdateRequest:
      type: object
      description: '`scheduled_start` and `scheduled_end` are the times on the first
        day.'
      properties:
        worker_id:
          type: string
          format: uuid
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        service_type:
          type: string
          maxLength: 80
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskWriteRequest'
          maxItems: 50
        time_zone:
          type: string
          minLength: 1
          description: An IANA name, such as Australia/Sydney.
        interval_weeks:
          type: integer
          maximum: 2
          minimum: 1
        weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
          minItems: 1
        end_date:
          type: string
          format: date
          nullable: true
          description: Inclusive.
        skipped_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
      required:
      - interval_weeks
      - scheduled_end
      - scheduled_start
      - time_zone
      - weekdays
      - worker_id
    SeriesWriteRequest:
      type: object
      description: '`scheduled_start` and `scheduled_end` are the times on the first
        day.'
      properties:
        worker_id:
          type: string
          format: uuid
        scheduled_start:
          type: string
          format: date-time
        scheduled_end:
          type: string
          format: date-time
        service_type:
          type: string
          maxLength: 80
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskWriteRequest'
          maxItems: 50
        time_zone:
          type: string
          minLength: 1
          description: An IANA name, such as Australia/Sydney.
        interval_weeks:
          type: integer
          maximum: 2
          minimum: 1
        weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
          minItems: 1
        end_date:
          type: string
          format: date
          nullable: true
          description: Inclusive.
        skipped_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        client_id:
          type: string
          format: uuid
      required:
      - client_id
      - interval_weeks
      - scheduled_end
      - scheduled_start
      - time_zone
      - weekdays
      - worker_id
    SignaturePointRequest:
      type: object
      description: A position on a 2:1 pad, as fractions of its width and height from
        the top left.
      properties:
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - x
      - y
    SignatureWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        signer_name:
          type: string
          minLength: 1
          maxLength: 120
        strokes:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/SignaturePointRequest'
            maxItems: 10000
            minItems: 1
          maxItems: 500
          minItems: 1
      required:
      - id
      - job_id
      - occurred_at
      - signer_name
      - strokes
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        label:
          type: string
        position:
          type: integer
        result:
          $ref: '#/components/schemas/TaskOutcome'
        not_done_reason:
          type: string
          nullable: true
      required:
      - id
      - job_id
      - label
      - not_done_reason
      - position
      - result
    TaskOutcome:
      enum:
      - pending
      - done
      - not_done
      type: string
    TaskResultWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
        result:
          $ref: '#/components/schemas/TaskOutcome'
        not_done_reason:
          type: string
          nullable: true
          maxLength: 500
        occurred_at:
          type: string
          format: date-time
      required:
      - id
      - occurred_at
      - result
      - task_id
    TaskWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Keeps an existing task of the job.
        label:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - label
    Thread:
      type: object
      properties:
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        worker_phone:
          type: string
          nullable: true
        worker_active:
          type: boolean
        last_message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        unread_count:
          type: integer
      required:
      - last_message
      - unread_count
      - worker_active
      - worker_id
      - worker_name
      - worker_phone
    ThreadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        next:
          type: string
          nullable: true
    Timesheet:
      type: object
      properties:
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        verified_minutes:
          type: integer
        unresolved_minutes:
          type: integer
        verified_count:
          type: integer
        unresolved_count:
          type: integer
      required:
      - unresolved_count
      - unresolved_minutes
      - verified_count
      - verified_minutes
      - worker_id
      - worker_name
    TimesheetList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Timesheet'
        next:
          type: string
          nullable: true
    TimesheetVisit:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
        client_name:
          type: string
        scheduled_start:
          type: string
          format: date-time
          description: Decides the visit's day and range.
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
        minutes:
          type: integer
        state:
          $ref: '#/components/schemas/VisitState'
        is_corrected:
          type: boolean
      required:
      - client_name
      - ended_at
      - is_corrected
      - job_id
      - minutes
      - scheduled_start
      - started_at
      - state
    TimesheetVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimesheetVisit'
        next:
          type: string
          nullable: true
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    UnfinishedJobs:
      type: object
      properties:
        future_count:
          type: integer
        future_jobs:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
        unrecorded_count:
          type: integer
        unrecorded_jobs:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
        series_count:
          type: integer
      required:
      - future_count
      - future_jobs
      - series_count
      - unrecorded_count
      - unrecorded_jobs
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    VisitEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        worker_id:
          type: string
          format: uuid
        worker_name:
          type: string
        kind:
          $ref: '#/components/schemas/EventKind'
        occurred_at:
          type: string
          format: date-time
        recorded_at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracy_m:
          type: number
          format: double
          nullable: true
        distance_m:
          type: number
          format: double
          nullable: true
        within_fence:
          type: boolean
        auto:
          type: boolean
        is_mock_location:
          type: boolean
        exception_reason:
          allOf:
          - $ref: '#/components/schemas/ExceptionReason'
          nullable: true
        exception_text:
          type: string
          nullable: true
        review:
          $ref: '#/components/schemas/Review'
        review_comment:
          type: string
          nullable: true
        review_flags:
          type: array
          items:
            $ref: '#/components/schemas/ReviewFlag'
        client_address:
          type: string
        client_lat:
          type: number
          format: double
          nullable: true
        client_lng:
          type: number
          format: double
          nullable: true
        client_geofence_m:
          type: integer
      required:
      - accuracy_m
      - auto
      - client_address
      - client_geofence_m
      - client_lat
      - client_lng
      - distance_m
      - exception_reason
      - exception_text
      - id
      - is_mock_location
      - job_id
      - kind
      - lat
      - lng
      - occurred_at
      - recorded_at
      - review
      - review_comment
      - review_flags
      - within_fence
      - worker_id
      - worker_name
    VisitNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_name:
          type: string
        body:
          type: string
        occurred_at:
          type: string
          format: date-time
        job_id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        concern:
          allOf:
          - $ref: '#/components/schemas/Concern'
          nullable: true
        resolves_note_id:
          type: string
          format: uuid
          nullable: true
        correction:
          allOf:
          - $ref: '#/components/schemas/Correction'
          nullable: true
      required:
      - author_id
      - author_name
      - body
      - concern
      - correction
      - created_at
      - id
      - job_id
      - occurred_at
      - resolves_note_id
    VisitState:
      enum:
      - verified
      - open
      - pending
      - queried
      - voided
      type: string
    Worker:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        phone:
          type: string
          nullable: true
          maxLength: 30
        email:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
        invitation_pending:
          type: boolean
          readOnly: true
      required:
      - active
      - display_name
      - email
      - id
      - invitation_pending
      - phone
      - role
    WorkerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Worker'
        next:
          type: string
          nullable: true
    WorkerRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          nullable: true
          maxLength: 30
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
      required:
      - display_name
      - email
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

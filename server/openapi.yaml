openapi: 3.0.3
info:
  title: Doorstep API
  version: 1.0.0
paths:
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
              $ref: '#/components/schemas/ClientWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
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
components:
  schemas:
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
    ClientWriteRequest:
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
      required:
      - address
      - name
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
    ReadMarkerRequest:
      type: object
      properties:
        message_id:
          type: string
          format: uuid
      required:
      - message_id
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
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

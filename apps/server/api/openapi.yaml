openapi: 3.0.3
info:
  title: Gravelnote API
  version: 1.0.0
  description: |
    Every instant is an integer of epoch milliseconds. A JSON request body may be sent with
    `Content-Encoding: gzip`; it is limited to 4 MB after decompression and 100,000 JSON values.
    Every response outside 2xx and 304 has the `Error` body.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database.
      security: []
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and its first session. The body is limited to 4 kB.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignUpRequest" }
      responses:
        "201":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: logIn
      summary: Creates a session. The body is limited to 4 kB.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LogInRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the caller's session. The account's other sessions continue.
      responses:
        "204":
          description: The token is no longer valid.
        default: { $ref: "#/components/responses/Failure" }

  /account:
    delete:
      operationId: deleteAccount
      summary: Erases the caller's account. Its tokens then answer 401 `account_deleted`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeleteAccountRequest" }
      responses:
        "204":
          description: The account is erased.
        default: { $ref: "#/components/responses/Failure" }

  /sync/push:
    post:
      operationId: pushRecords
      summary: Stores the caller's records in request order, in one transaction. Idempotent.
      description: An invalid record is rejected on its own, and the rest of the batch is applied.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushRequest" }
      responses:
        "200":
          description: One result for each record, in request order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResponse" }
        default: { $ref: "#/components/responses/Failure" }

  /sync/pull:
    get:
      operationId: pullRecords
      summary: Lists the caller's records that changed after a cursor, without track chunks.
      description: |
        A page holds at most 100 records or 64 kB; a larger record goes alone. Records are in order
        of last change, so a child can precede its parent.
      parameters:
        - name: since
          in: query
          description: The previous page's `cursor`. Absent, empty or from another epoch, the pull starts from the first record.
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PullResponse" }
        default: { $ref: "#/components/responses/Failure" }

  /rides/{id}/track:
    get:
      operationId: getRideTrack
      summary: Lists the stored chunks of one of the caller's rides, by ascending chunkIndex.
      description: A page holds at most 100 chunks or 64 kB. Chunks that have not been pushed yet are absent.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: fromChunkIndex
          in: query
          description: The lowest chunkIndex to return. Defaults to 0.
          schema: { type: integer, minimum: 0, maximum: 500000 }
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrackPage" }
        default: { $ref: "#/components/responses/Failure" }

  /media:
    post:
      operationId: uploadPhoto
      summary: Stores the file of one of the caller's photo records, which must be pushed first. Idempotent.
      parameters:
        - name: id
          in: query
          required: true
          schema: { $ref: "#/components/schemas/Id" }
      requestBody:
        required: true
        description: A JPEG image of at most 10 MB, checked by content.
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        "204":
          description: The file is on disk.
        default: { $ref: "#/components/responses/Failure" }

  /media/{id}:
    get:
      operationId: downloadPhoto
      summary: Returns a photo's file, or 404 `file_not_uploaded` while only its record is stored.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The file.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    # Shared values

    Id:
      type: string
      format: uuid
    Instant:
      description: Epoch milliseconds, up to the end of the year 9999.
      type: integer
      format: int64
      minimum: 0
      maximum: 253402300799999
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Title: { type: string, maxLength: 120 }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          description: Technical English for developers. The app words its own text from `code`.
          type: string
        field:
          description: The dotted path of the invalid value, such as `data.title`.
          type: string
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - invalid_record # a push result
        - parent_missing # a push result
        - unauthorized # 401: the token is absent or unknown
        - account_deleted # 401
        - invalid_credentials # 401: sign-in only
        - wrong_password # 403: account deletion only
        - forbidden # 403
        - not_found # 404
        - file_not_uploaded # 404
        - method_not_allowed # 405
        - request_timeout # 408
        - email_taken # 409
        - conflict # 409
        - record_deleted # 410
        - body_too_large # 413
        - unsupported_media_type # 415
        - too_many_attempts # 429: too many wrong passwords; wait for Retry-After
        - server_busy # 429: retry with jitter
        - internal # 500
        - unavailable # 503

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    # Accounts

    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email:
          description: Trimmed and lower-cased by the server.
          type: string
          maxLength: 254
        password:
          description: From 8 characters to 72 bytes of UTF-8.
          type: string
          minLength: 8
        displayName: { type: string, nullable: true, maxLength: 120 }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    User:
      type: object
      required: [id, email, displayName, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        displayName: { type: string, nullable: true }
        createdAt: { $ref: "#/components/schemas/Instant" }

    # Sync

    SyncEpoch:
      description: |
        Changes when the operator restores a backup. A phone that sees a value other than the one it
        stored resends every record and file it holds, and pulls from the start.
      type: string
    PushRequest:
      type: object
      required: [records]
      properties:
        records:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/SyncRecord" }
    PushResponse:
      type: object
      required: [epoch, results]
      properties:
        epoch: { $ref: "#/components/schemas/SyncEpoch" }
        results:
          type: array
          items: { $ref: "#/components/schemas/PushResult" }
    PushResult:
      type: object
      required: [type, id, status]
      properties:
        type:
          description: The record's type as sent, or empty if it was not a string.
          type: string
        id:
          description: The record's id as sent, or empty if it was not a string.
          type: string
        status: { $ref: "#/components/schemas/PushStatus" }
        record: { $ref: "#/components/schemas/SyncRecord" }
        error: { $ref: "#/components/schemas/Error" }
    PushStatus:
      description: |
        `applied`: the server holds this version. `superseded`: `record` is the winning version.
        `rejected`: `error` says why. `deferred`: the parent is not stored yet, so send it again later.
      type: string
      enum: [applied, superseded, rejected, deferred]
    PullResponse:
      type: object
      required: [epoch, records, cursor, hasMore]
      properties:
        epoch: { $ref: "#/components/schemas/SyncEpoch" }
        records:
          type: array
          items: { $ref: "#/components/schemas/SyncRecord" }
        cursor:
          description: Opaque. Store it with the page and send it as `since`.
          type: string
        hasMore: { type: boolean }
    TrackPage:
      type: object
      required: [chunks, nextChunkIndex]
      properties:
        chunks:
          type: array
          items: { $ref: "#/components/schemas/TrackChunkRecord" }
        nextChunkIndex:
          description: The next page's `fromChunkIndex`, or null after the last stored chunk.
          type: integer
          nullable: true

    # Records

    SyncRecord:
      description: One version of a record. `data` is absent exactly when `deleted` is true.
      oneOf:
        - $ref: "#/components/schemas/ProfileRecord"
        - $ref: "#/components/schemas/RideRecord"
        - $ref: "#/components/schemas/TrackChunkRecord"
        - $ref: "#/components/schemas/MediaRecord"
        - $ref: "#/components/schemas/RoadbookRecord"
      discriminator:
        propertyName: type
        mapping:
          profile: "#/components/schemas/ProfileRecord"
          ride: "#/components/schemas/RideRecord"
          trackChunk: "#/components/schemas/TrackChunkRecord"
          media: "#/components/schemas/MediaRecord"
          roadbook: "#/components/schemas/RoadbookRecord"

    ProfileRecord:
      description: Its id is the user's id. Sign-up creates it with updatedAt 0. It cannot be deleted.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [profile] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/ProfileData" }
    ProfileData:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, nullable: true, maxLength: 120 }

    RideRecord:
      description: Deleting a ride erases its chunks and deletes its media.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [ride] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/RideData" }
    RideData:
      type: object
      required:
        [title, startedAt, endedAt, distanceM, durationS, climbM, pointCount, chunkCount, previewLines, eventTrackId]
      properties:
        title: { $ref: "#/components/schemas/Title" }
        startedAt: { $ref: "#/components/schemas/Instant" }
        endedAt: { $ref: "#/components/schemas/Instant" }
        distanceM: { type: number, format: double, minimum: 0 }
        durationS: { type: number, format: double, minimum: 0 }
        climbM: { type: number, format: double, nullable: true, minimum: 0 }
        pointCount: { type: integer, minimum: 2, maximum: 500000 }
        chunkCount: { type: integer, minimum: 1, maximum: 500000 }
        previewLines:
          description: One encoded polyline of precision 5 for each segment, at most 100 points in all.
          type: array
          maxItems: 100
          items: { type: string, maxLength: 1200 }
        eventTrackId: { type: string, format: uuid, nullable: true }

    TrackChunkRecord:
      description: Immutable; the first stored version wins. It is erased with its ride and cannot be deleted alone.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [trackChunk] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/TrackChunkData" }
    TrackChunkData:
      description: |
        Up to 1,000 points as arrays of equal length, each delta-encoded from 0: `t` in milliseconds,
        `lat` and `lon` in 1e-6 degrees, the others in whole units.
      type: object
      required: [rideId, chunkIndex, t, lat, lon, altM, accuracyM, speedMs, segmentStarts]
      properties:
        rideId: { $ref: "#/components/schemas/Id" }
        chunkIndex:
          description: Less than the ride's chunkCount.
          type: integer
          minimum: 0
        t: { $ref: "#/components/schemas/Deltas" }
        lat: { $ref: "#/components/schemas/Deltas" }
        lon: { $ref: "#/components/schemas/Deltas" }
        altM: { $ref: "#/components/schemas/NullableDeltas" }
        accuracyM: { $ref: "#/components/schemas/Deltas" }
        speedMs: { $ref: "#/components/schemas/NullableDeltas" }
        segmentStarts:
          description: The ascending indexes, within this chunk, of the points that start a segment.
          type: array
          maxItems: 1000
          items: { type: integer, minimum: 0 }
    Deltas:
      type: array
      minItems: 1
      maxItems: 1000
      items: { type: integer, format: int64 }
    NullableDeltas:
      description: A null element is an unknown value and leaves the running sum unchanged.
      type: array
      minItems: 1
      maxItems: 1000
      items: { type: integer, format: int64, nullable: true }

    MediaRecord:
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [media] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/MediaData" }
    MediaData:
      description: Exactly one of rideId and roadbookId is set, and it never changes.
      type: object
      required: [rideId, roadbookId, kind, text, lat, lon, createdAt]
      properties:
        rideId: { type: string, format: uuid, nullable: true }
        roadbookId: { type: string, format: uuid, nullable: true }
        kind: { $ref: "#/components/schemas/MediaKind" }
        text: { type: string, nullable: true, maxLength: 2000 }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        createdAt: { $ref: "#/components/schemas/Instant" }
    MediaKind:
      type: string
      enum: [photo, note]

    RoadbookRecord:
      description: Changes as a unit. Deleting a roadbook deletes its media.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [roadbook] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/RoadbookData" }
    RoadbookData:
      description: At most 1 MB of JSON.
      type: object
      required: [title, status, sourceRideId, sourceOffsetM, route, gaps, bounds, distanceM, waypoints]
      properties:
        title: { $ref: "#/components/schemas/Title" }
        status: { type: string, enum: [draft, published] }
        sourceRideId:
          description: A reference, not a parent. The ride may be deleted or not stored yet.
          type: string
          format: uuid
          nullable: true
        sourceOffsetM: { type: number, format: double, minimum: 0 }
        route:
          description: An encoded polyline of precision 6, with at most 100,000 points.
          type: string
          minLength: 2
        gaps:
          type: array
          items: { $ref: "#/components/schemas/RouteGap" }
        bounds: { $ref: "#/components/schemas/Bounds" }
        distanceM: { type: number, format: double, minimum: 0 }
        waypoints:
          description: In navigation order.
          type: array
          minItems: 2
          maxItems: 1000
          items: { $ref: "#/components/schemas/Waypoint" }
    RouteGap:
      description: An interval along the route that bridges a pause or a loss of signal.
      type: object
      required: [startM, endM]
      properties:
        startM: { type: number, format: double, minimum: 0 }
        endM: { type: number, format: double, minimum: 0 }
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { $ref: "#/components/schemas/Latitude" }
        west: { $ref: "#/components/schemas/Longitude" }
        north: { $ref: "#/components/schemas/Latitude" }
        east: { $ref: "#/components/schemas/Longitude" }
    Waypoint:
      type: object
      required:
        [id, lat, lon, routeDistanceM, instruction, otherRoadAnglesDeg, hazardLevel, hazardText, surface, note, photoId]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        routeDistanceM: { type: number, format: double, minimum: 0 }
        instruction:
          type: string
          enum: [left, straight, right, u_turn, fork_left, fork_right, stop]
        otherRoadAnglesDeg:
          type: array
          uniqueItems: true
          maxItems: 8
          items: { type: integer, minimum: 0, maximum: 315, multipleOf: 45 }
        hazardLevel: { type: integer, minimum: 0, maximum: 3 }
        hazardText: { type: string, nullable: true, maxLength: 120 }
        surface:
          type: string
          enum: [sealed, gravel, dirt, sand, rock, mud, water_crossing, unknown]
        note: { type: string, nullable: true, maxLength: 2000 }
        photoId:
          description: A reference to a media record of this roadbook, which is pushed after it.
          type: string
          format: uuid
          nullable: true

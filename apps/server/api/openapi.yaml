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

  /events:
    get:
      operationId: listEvents
      tags: [events]
      summary: Lists events by ascending startsAt, 20 a page.
      parameters:
        - name: scope
          in: query
          description: |
            `joined`: the events that the caller joined. `upcoming`: the published events that have not
            ended and are not cancelled. Absent: both. The organiser's drafts travel by /sync/pull.
          schema: { $ref: "#/components/schemas/EventScope" }
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EventPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}:
    get:
      operationId: getEvent
      tags: [events]
      summary: Returns an event. A draft is found only by its organiser.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EventDetail" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/join:
    post:
      operationId: joinEvent
      tags: [events]
      summary: Stores the caller's participation, which joins the event or changes the category. Idempotent.
      description: |
        `records` holds one `participation` of this event. It is answered as in /sync/push.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushRequest" }
      responses:
        "200":
          description: One result for each record.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResponse" }
        default: { $ref: "#/components/responses/Failure" }

  /checkpoint-logs:
    post:
      operationId: pushCheckpointLogs
      tags: [events]
      summary: Stores the caller's checkpoint logs and stamps each with its receive time. Idempotent.
      description: |
        `records` holds only `checkpointLog` records. They are answered as in /sync/push.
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

  /events/{id}/download:
    get:
      operationId: getEventDownload
      tags: [events]
      summary: Lists what a phone needs to ride the event offline. For the organiser and joined riders.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The manifest.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EventDownload" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/roadbooks/{roadbookId}:
    get:
      operationId: getEventRoadbook
      tags: [events]
      summary: Returns the roadbook of one of the event's visible tracks. For the organiser and joined riders.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: roadbookId
          in: path
          required: true
          schema: { $ref: "#/components/schemas/Id" }
      responses:
        "200":
          description: The roadbook.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EventRoadbook" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/updates:
    get:
      operationId: listEventUpdates
      tags: [events]
      summary: Lists the event's updates, newest first, 20 a page.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UpdatePage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /updates:
    get:
      operationId: listCommunityUpdates
      tags: [events]
      summary: Lists the updates of the caller's joined events and the operator's posts, newest first, 20 a page.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UpdatePage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/entrants:
    get:
      operationId: listEntrants
      tags: [events]
      summary: Lists the joined riders in order of arrival, 1,000 a page. For the organiser.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EntrantPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/logs:
    get:
      operationId: listEventLogs
      tags: [events]
      summary: Lists every rider's logs in order of arrival, 1,000 a page. For the organiser.
      description: |
        A new log changes only the last page, so the other pages keep their ETag.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EventLogPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/my-logs:
    get:
      operationId: listMyLogs
      tags: [events]
      summary: Lists the review of each checkpoint that the caller logged or the organiser recorded, 1,000 a page.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RiderLogPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/results:
    get:
      operationId: listResults
      tags: [events]
      summary: Lists the published results by category and rank, 500 a page.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ResultPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/my-result:
    get:
      operationId: getMyResult
      tags: [events]
      summary: Returns the caller's published result and the checkpoints that made up its points.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RiderResult" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/results/preview:
    get:
      operationId: previewResults
      tags: [events]
      summary: Computes results without publishing them, 5,000 a page. For the organiser.
      description: |
        Every page belongs to the ranking that the first page computed. A cursor answers 409 `conflict`
        once a newer preview of several pages has started.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ResultPreviewPage" }
        "304": { $ref: "#/components/responses/NotModified" }
        default: { $ref: "#/components/responses/Failure" }

  /events/{id}/results/publish:
    post:
      operationId: publishResults
      tags: [events]
      summary: Computes results and replaces the published ones, keeping prizes. For the organiser.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The results are published.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ResultPublication" }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer

  parameters:
    PageCursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 100 }
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }

  responses:
    NotModified:
      description: The request's If-None-Match is the ETag that the 200 response would carry.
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
    Name: { type: string, minLength: 1, maxLength: 120 }
    ShortText: { type: string, maxLength: 120 }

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
        - event_closed # a push result: joinedAt is after endsAt
        - event_cancelled # a push result, or 409
        - event_not_published # 409
        - results_published # a push result: the category can no longer change
        - category_has_entrants # a push result
        - last_checkpoint # a push result
        - roadbook_attached # a push result
        - limit_exceeded # a push result: too many tracks, categories or checkpoints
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
        previousUserId:
          description: |
            The id of the account that the phone holds for this email. An account created after a restored
            backup is missing from the server; it gets this id back, and with it the data on its phones.
            Ignored if the id was issued for another email, or belongs to an existing or a deleted account.
          type: string
          format: uuid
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
        `rejected`: `error` says why. `deferred`: send it again later, because its parent is not stored
        yet or the response already holds 1 MB of winning versions.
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
        - $ref: "#/components/schemas/EventRecord"
        - $ref: "#/components/schemas/CategoryRecord"
        - $ref: "#/components/schemas/EventTrackRecord"
        - $ref: "#/components/schemas/CheckpointRecord"
        - $ref: "#/components/schemas/EventUpdateRecord"
        - $ref: "#/components/schemas/LogReviewRecord"
        - $ref: "#/components/schemas/ManualLogRecord"
        - $ref: "#/components/schemas/PrizeRecord"
        - $ref: "#/components/schemas/ParticipationRecord"
        - $ref: "#/components/schemas/CheckpointLogRecord"
        - $ref: "#/components/schemas/TrackCompletionRecord"
      discriminator:
        propertyName: type
        mapping:
          profile: "#/components/schemas/ProfileRecord"
          ride: "#/components/schemas/RideRecord"
          trackChunk: "#/components/schemas/TrackChunkRecord"
          media: "#/components/schemas/MediaRecord"
          roadbook: "#/components/schemas/RoadbookRecord"
          event: "#/components/schemas/EventRecord"
          category: "#/components/schemas/CategoryRecord"
          eventTrack: "#/components/schemas/EventTrackRecord"
          checkpoint: "#/components/schemas/CheckpointRecord"
          eventUpdate: "#/components/schemas/EventUpdateRecord"
          logReview: "#/components/schemas/LogReviewRecord"
          manualLog: "#/components/schemas/ManualLogRecord"
          prize: "#/components/schemas/PrizeRecord"
          participation: "#/components/schemas/ParticipationRecord"
          checkpointLog: "#/components/schemas/CheckpointLogRecord"
          trackCompletion: "#/components/schemas/TrackCompletionRecord"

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
        title: { $ref: "#/components/schemas/Name" }
        startedAt: { $ref: "#/components/schemas/Instant" }
        endedAt: { $ref: "#/components/schemas/Instant" }
        distanceM: { type: number, format: double, minimum: 0 }
        durationS: { type: number, format: double, minimum: 0 }
        climbM: { type: number, format: double, nullable: true, minimum: 0 }
        pointCount: { type: integer, minimum: 2, maximum: 500000 }
        chunkCount: { type: integer, minimum: 1, maximum: 500 }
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
        title: { $ref: "#/components/schemas/Name" }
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
      description: "`west` never exceeds `east`: across the antimeridian, one of them lies outside [-180, 180]."
      type: object
      required: [south, west, north, east]
      properties:
        south: { $ref: "#/components/schemas/Latitude" }
        west: { type: number, format: double, minimum: -360, maximum: 180 }
        north: { $ref: "#/components/schemas/Latitude" }
        east: { type: number, format: double, minimum: -180, maximum: 360 }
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

    # Event records

    LongText: { type: string, maxLength: 20000 }
    OptionalInstant: { type: integer, format: int64, nullable: true, minimum: 0, maximum: 253402300799999 }
    Publication:
      description: |
        The organiser's choice, which only moves forward. Live and closed follow from the hours.
      type: string
      enum: [draft, published, cancelled]
    Difficulty:
      type: string
      enum: [beginner, intermediate, advanced, expert]
    Review:
      type: string
      enum: [pending, accepted, rejected]

    EventRecord:
      description: |
        Only a draft can lack hours or be deleted. Riders see a published event once the server holds a
        category and a track with a roadbook and a checkpoint. A version that would move `publication`
        backwards, or delete a published event, is superseded.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [event] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/EventData" }
    EventData:
      type: object
      required:
        - name
        - description
        - locationText
        - startsAt
        - endsAt
        - timezone
        - publication
        - safetyInfo
        - hasRecovery
        - hasMedical
      properties:
        name: { $ref: "#/components/schemas/Name" }
        description: { $ref: "#/components/schemas/LongText" }
        locationText: { $ref: "#/components/schemas/ShortText" }
        startsAt: { $ref: "#/components/schemas/OptionalInstant" }
        endsAt: { $ref: "#/components/schemas/OptionalInstant" }
        timezone:
          description: An IANA time zone name.
          type: string
          minLength: 1
          maxLength: 64
        publication: { $ref: "#/components/schemas/Publication" }
        safetyInfo: { type: string, nullable: true, maxLength: 20000 }
        hasRecovery: { type: boolean }
        hasMedical: { type: boolean }

    CategoryRecord:
      description: Removed by setting `archived`, which is rejected while it has entrants. At most 50 an event.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [category] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/CategoryData" }
    CategoryData:
      type: object
      required: [eventId, name, order, archived]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        archived: { type: boolean }

    EventTrackRecord:
      description: Removed by setting `archived`. The roadbook is the organiser's own. At most 50 an event.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [eventTrack] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/EventTrackData" }
    EventTrackData:
      type: object
      required: [eventId, name, difficulty, roadbookId, order, archived]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        difficulty: { $ref: "#/components/schemas/Difficulty" }
        roadbookId: { type: string, format: uuid, nullable: true }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        archived: { type: boolean }

    CheckpointRecord:
      description: Removed by setting `archived`, which is rejected for the last one of a visible track. At most 500 a track.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [checkpoint] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/CheckpointData" }
    CheckpointData:
      type: object
      required: [trackId, code, lat, lon, radiusM, points, order, archived]
      properties:
        trackId: { $ref: "#/components/schemas/Id" }
        code: { type: string, minLength: 1, maxLength: 12 }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        radiusM: { type: integer, minimum: 25, maximum: 500 }
        points: { type: integer, minimum: 0, maximum: 10000 }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        archived: { type: boolean }

    EventUpdateRecord:
      description: A post whose body is markdown.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [eventUpdate] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/EventUpdateData" }
    EventUpdateData:
      type: object
      required: [eventId, title, body, postedAt]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        title: { $ref: "#/components/schemas/Name" }
        body: { $ref: "#/components/schemas/LongText" }
        postedAt: { $ref: "#/components/schemas/Instant" }

    LogReviewRecord:
      description: |
        Immutable. One decision by the organiser on a set of logs. For each log, the decision with the
        latest `decidedAt` applies, so a later record reverses an earlier one.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [logReview] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/LogReviewData" }
    LogReviewData:
      type: object
      required: [eventId, review, reason, decidedAt, logIds]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        review: { $ref: "#/components/schemas/Review" }
        reason: { type: string, nullable: true, maxLength: 2000 }
        decidedAt: { $ref: "#/components/schemas/Instant" }
        logIds:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: "#/components/schemas/Id" }

    ManualLogRecord:
      description: |
        A checkpoint that the organiser recorded for a joined rider. It counts as an accepted log until
        `withdrawn` is set. Its id is derived from checkpointId and riderId.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [manualLog] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/ManualLogData" }
    ManualLogData:
      type: object
      required: [checkpointId, riderId, loggedAt, reason, withdrawn]
      properties:
        checkpointId: { $ref: "#/components/schemas/Id" }
        riderId: { $ref: "#/components/schemas/Id" }
        loggedAt: { $ref: "#/components/schemas/Instant" }
        reason: { type: string, minLength: 1, maxLength: 2000 }
        withdrawn: { type: boolean }

    PrizeRecord:
      description: A rider's prize, removed by setting `name` to null. Its id is derived from eventId and riderId.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [prize] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/PrizeData" }
    PrizeData:
      type: object
      required: [eventId, riderId, name]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        riderId: { $ref: "#/components/schemas/Id" }
        name: { type: string, nullable: true, minLength: 1, maxLength: 120 }

    ParticipationRecord:
      description: Sent to POST /events/{id}/join. Its id is derived from eventId and the caller's id.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [participation] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/ParticipationData" }
    ParticipationData:
      type: object
      required: [eventId, categoryId, joinedAt]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        categoryId: { $ref: "#/components/schemas/Id" }
        joinedAt: { $ref: "#/components/schemas/Instant" }

    CheckpointLogRecord:
      description: |
        Immutable. Sent to POST /checkpoint-logs, and deferred until the caller has joined. Its id is
        derived from checkpointId and the caller's id.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [checkpointLog] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/CheckpointLogData" }
    CheckpointLogData:
      type: object
      required: [eventId, checkpointId, loggedAt, lat, lon, accuracyM, distanceM, mocked]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        checkpointId: { $ref: "#/components/schemas/Id" }
        loggedAt: { $ref: "#/components/schemas/Instant" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        accuracyM: { type: number, format: double, minimum: 0 }
        distanceM:
          description: What the phone showed the rider. The organiser sees the server's own figure.
          type: number
          format: double
          minimum: 0
        mocked:
          description: The phone reported a simulated location.
          type: boolean

    TrackCompletionRecord:
      description: |
        Immutable, and deferred until the caller has a log on the track. Its id is derived from trackId
        and the caller's id. It outlives the ride.
      type: object
      required: [type, id, updatedAt, deleted]
      properties:
        type: { type: string, enum: [trackCompletion] }
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Instant" }
        deleted: { type: boolean }
        data: { $ref: "#/components/schemas/TrackCompletionData" }
    TrackCompletionData:
      type: object
      required: [eventId, trackId, rideId, completedAt]
      properties:
        eventId: { $ref: "#/components/schemas/Id" }
        trackId: { $ref: "#/components/schemas/Id" }
        rideId: { $ref: "#/components/schemas/Id" }
        completedAt: { $ref: "#/components/schemas/Instant" }

    # Event responses

    NextCursor:
      description: The next page's `cursor`, or null on the last page.
      type: string
      nullable: true
    EventScope:
      type: string
      enum: [joined, upcoming]
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/EventDetail" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    EventDetail:
      type: object
      required:
        - id
        - name
        - description
        - locationText
        - startsAt
        - endsAt
        - timezone
        - publication
        - safetyInfo
        - hasRecovery
        - hasMedical
        - organiserName
        - isOrganiser
        - joinedCategoryId
        - categories
        - tracks
        - downloadVersion
        - resultsPublishedAt
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        description: { $ref: "#/components/schemas/LongText" }
        locationText: { $ref: "#/components/schemas/ShortText" }
        startsAt: { $ref: "#/components/schemas/OptionalInstant" }
        endsAt: { $ref: "#/components/schemas/OptionalInstant" }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        publication: { $ref: "#/components/schemas/Publication" }
        safetyInfo: { type: string, nullable: true, maxLength: 20000 }
        hasRecovery: { type: boolean }
        hasMedical: { type: boolean }
        organiserName: { type: string, nullable: true }
        isOrganiser: { type: boolean }
        joinedCategoryId:
          description: The caller's category, or null if the caller has not joined.
          type: string
          format: uuid
          nullable: true
        categories:
          type: array
          items: { $ref: "#/components/schemas/CategorySummary" }
        tracks:
          description: The tracks that riders can see, in order.
          type: array
          items: { $ref: "#/components/schemas/TrackSummary" }
        downloadVersion:
          description: The manifest's `version`. Null unless the caller is the organiser or has joined.
          type: string
          nullable: true
        resultsPublishedAt: { $ref: "#/components/schemas/OptionalInstant" }
    CategorySummary:
      type: object
      required: [id, name, entrantCount, archived]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        entrantCount: { type: integer }
        archived:
          description: Removed, and listed only because a late join gave it entrants. Join does not offer it.
          type: boolean
    TrackSummary:
      type: object
      required: [id, name, difficulty, distanceM, checkpointCount, hasRoadbook, previewLine]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        difficulty: { $ref: "#/components/schemas/Difficulty" }
        distanceM: { type: number, format: double }
        checkpointCount: { type: integer }
        hasRoadbook:
          description: False once the organiser's account is deleted.
          type: boolean
        previewLine:
          description: An encoded polyline of precision 5 and at most 100 points. Null unless the caller is the organiser or has joined.
          type: string
          nullable: true

    EventDownload:
      description: The map area of the download covers the bounds and the checkpoints of every track.
      type: object
      required: [version, tracks]
      properties:
        version:
          description: Changes when a track's roadbook, photos or checkpoints do.
          type: string
        tracks:
          type: array
          items: { $ref: "#/components/schemas/TrackDownload" }
    TrackDownload:
      type: object
      required: [id, roadbookId, roadbookVersion, bounds, checkpoints, photoIds]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        roadbookId: { $ref: "#/components/schemas/Id" }
        roadbookVersion: { type: string }
        bounds: { $ref: "#/components/schemas/Bounds" }
        checkpoints:
          type: array
          items: { $ref: "#/components/schemas/CheckpointDownload" }
        photoIds:
          description: The waypoints' photos, for GET /media/{id}.
          type: array
          items: { $ref: "#/components/schemas/Id" }
    CheckpointDownload:
      type: object
      required: [id, code, lat, lon, radiusM, points]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        code: { type: string, minLength: 1, maxLength: 12 }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        radiusM: { type: integer, minimum: 25, maximum: 500 }
        points: { type: integer, minimum: 0, maximum: 10000 }
    EventRoadbook:
      type: object
      required: [id, version, data]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { type: string }
        data: { $ref: "#/components/schemas/RoadbookData" }

    UpdatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Update" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    Update:
      type: object
      required: [id, eventId, eventName, title, body, postedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        eventId:
          description: Null for an operator's post.
          type: string
          format: uuid
          nullable: true
        eventName: { type: string, nullable: true }
        title: { type: string }
        body: { type: string }
        postedAt: { $ref: "#/components/schemas/Instant" }

    EntrantPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Entrant" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    Entrant:
      type: object
      required: [riderId, displayName, categoryId, joinedAt, flags]
      properties:
        riderId: { $ref: "#/components/schemas/Id" }
        displayName: { type: string, nullable: true }
        categoryId: { $ref: "#/components/schemas/Id" }
        joinedAt: { $ref: "#/components/schemas/Instant" }
        flags:
          type: array
          items: { $ref: "#/components/schemas/EntrantFlag" }
    EntrantFlag:
      type: string
      enum: [archived_category, received_after_end]

    EventLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/EventLog" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    EventLog:
      description: The server computes `distanceM` and `flags` from the checkpoint and the hours as they are now.
      type: object
      required:
        - id
        - checkpointId
        - riderId
        - displayName
        - loggedAt
        - receivedAt
        - lat
        - lon
        - accuracyM
        - distanceM
        - flags
        - review
        - reason
        - decidedAt
      properties:
        id: { $ref: "#/components/schemas/Id" }
        checkpointId: { $ref: "#/components/schemas/Id" }
        riderId: { $ref: "#/components/schemas/Id" }
        displayName: { type: string, nullable: true }
        loggedAt: { $ref: "#/components/schemas/Instant" }
        receivedAt: { $ref: "#/components/schemas/Instant" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        accuracyM: { type: number, format: double }
        distanceM: { type: number, format: double }
        flags:
          type: array
          items: { $ref: "#/components/schemas/LogFlag" }
        review: { $ref: "#/components/schemas/Review" }
        reason: { type: string, nullable: true }
        decidedAt: { $ref: "#/components/schemas/OptionalInstant" }
    LogFlag:
      type: string
      enum:
        - mocked_location
        - out_of_range
        - outside_hours
        - archived_checkpoint # the checkpoint or its track
        - logged_in_future # loggedAt is later than receivedAt
        - received_late # over 24 hours after endsAt
        - low_accuracy # accuracyM is over 30
    RiderLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/RiderLog" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    RiderLog:
      type: object
      required: [checkpointId, code, trackName, loggedAt, review, reason, isManual]
      properties:
        checkpointId: { $ref: "#/components/schemas/Id" }
        code: { type: string }
        trackName: { type: string }
        loggedAt: { $ref: "#/components/schemas/Instant" }
        review: { $ref: "#/components/schemas/Review" }
        reason: { type: string, nullable: true }
        isManual:
          description: The organiser recorded this checkpoint, so `review` is accepted whatever the rider's own log says.
          type: boolean

    ResultPage:
      type: object
      required: [publishedAt, items, nextCursor]
      properties:
        publishedAt: { $ref: "#/components/schemas/OptionalInstant" }
        items:
          type: array
          items: { $ref: "#/components/schemas/Result" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    Result:
      description: A tie on points goes to the earlier `lastLoggedAt`, the time of the last log that scored.
      type: object
      required: [riderId, displayName, categoryId, rank, points, checkpointCount, tracksCompleted, lastLoggedAt, prize]
      properties:
        riderId: { $ref: "#/components/schemas/Id" }
        displayName: { type: string, nullable: true }
        categoryId: { $ref: "#/components/schemas/Id" }
        rank: { type: integer }
        points: { type: integer }
        checkpointCount: { type: integer }
        tracksCompleted: { type: integer }
        lastLoggedAt: { $ref: "#/components/schemas/OptionalInstant" }
        prize: { type: string, nullable: true }
    RiderResult:
      description: Until published results include the caller, `result` is absent.
      type: object
      required: [checkpoints]
      properties:
        result: { $ref: "#/components/schemas/Result" }
        checkpoints:
          type: array
          items: { $ref: "#/components/schemas/ScoredCheckpoint" }
    ScoredCheckpoint:
      type: object
      required: [checkpointId, code, trackId, trackName, points, loggedAt, isManual]
      properties:
        checkpointId: { $ref: "#/components/schemas/Id" }
        code: { type: string }
        trackId: { $ref: "#/components/schemas/Id" }
        trackName: { type: string }
        points: { type: integer }
        loggedAt: { $ref: "#/components/schemas/Instant" }
        isManual: { type: boolean }
    ResultPreviewPage:
      type: object
      required: [pendingLogCount, items, nextCursor]
      properties:
        pendingLogCount: { type: integer }
        items:
          type: array
          items: { $ref: "#/components/schemas/ResultPreview" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    ResultPreview:
      type: object
      required: [result, publishedRank, isPrizeRankChanged]
      properties:
        result: { $ref: "#/components/schemas/Result" }
        publishedRank: { type: integer, nullable: true }
        isPrizeRankChanged:
          description: The rider has a prize, and a published rank that differs from this one.
          type: boolean
    ResultPublication:
      type: object
      required: [publishedAt, resultCount, pendingLogCount]
      properties:
        publishedAt: { $ref: "#/components/schemas/Instant" }
        resultCount: { type: integer }
        pendingLogCount: { type: integer }

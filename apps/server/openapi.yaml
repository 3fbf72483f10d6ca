components:
  schemas:
    Attempt:
      additionalProperties: false
      properties:
        at:
          format: int64
          type: integer
        edited:
          type: boolean
        id:
          format: uuid
          type: string
        lat:
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lon:
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        result:
          enum:
            - landed
            - bailed
          type: string
        sessionId:
          format: uuid
          type: string
        trickId:
          type: string
      required:
        - id
        - sessionId
        - trickId
        - result
        - at
        - lat
        - lon
        - edited
      type: object
    AttemptChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Attempt"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - attempt
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    AttemptFields:
      additionalProperties: false
      properties:
        at:
          format: int64
          type: integer
        edited:
          type: boolean
        lat:
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lon:
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        result:
          enum:
            - landed
            - bailed
          type: string
        trickId:
          type: string
      required:
        - trickId
        - result
        - at
        - lat
        - lon
        - edited
      type: object
    AttemptUpload:
      additionalProperties: false
      properties:
        at:
          format: int64
          type: integer
        edited:
          type: boolean
        id:
          format: uuid
          type: string
        lat:
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lon:
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        result:
          enum:
            - landed
            - bailed
          type: string
        trickId:
          type: string
      required:
        - id
        - trickId
        - result
        - at
        - lat
        - lon
        - edited
      type: object
    Bag:
      additionalProperties: false
      properties:
        entries:
          items:
            $ref: "#/components/schemas/BagEntry"
          type: array
        level:
          format: int64
          type: integer
        points:
          format: double
          type: number
      required:
        - entries
        - points
        - level
      type: object
    BagEntry:
      additionalProperties: false
      properties:
        firstLandedAt:
          format: int64
          type: integer
        landCount:
          format: int64
          type: integer
        sessionCount:
          format: int64
          type: integer
        source:
          enum:
            - onboarding
            - session
            - manual
          type: string
        state:
          enum:
            - landed
            - mastered
          type: string
        trickId:
          type: string
      required:
        - trickId
        - state
        - firstLandedAt
        - landCount
        - sessionCount
        - source
      type: object
    BlockList:
      additionalProperties: false
      properties:
        riders:
          items:
            $ref: "#/components/schemas/BlockedRider"
          type: array
      required:
        - riders
      type: object
    BlockedRider:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        displayName:
          type: string
        userId:
          format: uuid
          type: string
      required:
        - userId
        - displayName
        - avatarUrl
      type: object
    Change:
      oneOf:
        - $ref: "#/components/schemas/ProfileChange"
        - $ref: "#/components/schemas/MarkChange"
        - $ref: "#/components/schemas/GoalChange"
        - $ref: "#/components/schemas/SpotChange"
        - $ref: "#/components/schemas/PlanChange"
        - $ref: "#/components/schemas/SessionChange"
        - $ref: "#/components/schemas/AttemptChange"
    ChangePage:
      properties:
        changes:
          items:
            $ref: "#/components/schemas/Change"
          type: array
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
      required:
        - changes
        - cursor
        - hasMore
      type: object
    ClientEvent:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        messageId:
          format: uuid
          type: string
        text:
          type: string
        type:
          enum:
            - join
            - message:send
          type: string
      required:
        - type
        - crewId
      type: object
    Clip:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        createdAt:
          format: int64
          type: integer
        displayName:
          type: string
        durationS:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        posterUrl:
          type: string
        trickId:
          type: string
        userId:
          format: uuid
          type: string
      required:
        - id
        - trickId
        - durationS
        - createdAt
        - posterUrl
        - userId
        - displayName
        - avatarUrl
      type: object
    ClipPage:
      additionalProperties: false
      properties:
        clips:
          items:
            $ref: "#/components/schemas/Clip"
          type: array
        nextCursor:
          description: Null on the last page.
          format: int64
          type:
            - integer
            - "null"
      required:
        - clips
        - nextCursor
      type: object
    ClipRequest:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        trickId:
          type: string
      required:
        - id
        - trickId
      type: object
    ClipUsage:
      additionalProperties: false
      properties:
        clipCount:
          format: int64
          type: integer
        freeLimit:
          format: int64
          type: integer
      required:
        - clipCount
        - freeLimit
      type: object
    ConditionsSnapshot:
      additionalProperties: false
      properties:
        fetchedAt:
          format: int64
          type: integer
        hours:
          items:
            $ref: "#/components/schemas/ForecastHour"
          type: array
        timeZone:
          description: The IANA time zone of the location, if known
          type:
            - string
            - "null"
      required:
        - fetchedAt
        - timeZone
        - hours
      type: object
    CrewChangedEvent:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        type:
          enum:
            - crew:changed
          type: string
      required:
        - type
        - crewId
      type: object
    CrewFields:
      additionalProperties: false
      properties:
        name:
          description: 2 to 30 characters after trimming.
          maxLength: 200
          type: string
      required:
        - name
      type: object
    CrewInvite:
      additionalProperties: false
      properties:
        code:
          description: Case, spaces and hyphens are ignored.
          maxLength: 32
          type: string
      required:
        - code
      type: object
    CrewList:
      additionalProperties: false
      properties:
        crews:
          items:
            $ref: "#/components/schemas/CrewSummary"
          type: array
      required:
        - crews
      type: object
    CrewMember:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        displayName:
          type: string
        level:
          description: The all-time level.
          format: int64
          type: integer
        userId:
          format: uuid
          type: string
      required:
        - userId
        - displayName
        - avatarUrl
        - level
      type: object
    CrewSummary:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        inviteCode:
          description: Only the owner gets it.
          type:
            - string
            - "null"
        isMuted:
          type: boolean
        joinedAt:
          format: int64
          type: integer
        lastMessage:
          $ref: "#/components/schemas/MessagePreview"
        lastSequenceNumber:
          format: int64
          type: integer
        memberCount:
          format: int64
          type: integer
        name:
          type: string
        ownerId:
          format: uuid
          type: string
        unreadCount:
          description: Counting stops at 100.
          format: int64
          type: integer
      required:
        - id
        - name
        - ownerId
        - inviteCode
        - memberCount
        - isMuted
        - joinedAt
        - lastSequenceNumber
        - unreadCount
      type: object
    DataCount:
      additionalProperties: false
      properties:
        count:
          format: int64
          type: integer
        kind:
          enum:
            - sessions
            - cards
            - spots
            - plans
            - clips
            - crews
          type: string
      required:
        - kind
        - count
      type: object
    DataCounts:
      additionalProperties: false
      properties:
        counts:
          items:
            $ref: "#/components/schemas/DataCount"
          type: array
      required:
        - counts
      type: object
    Error:
      additionalProperties: false
      properties:
        code:
          enum:
            - account_deleted
            - code_expired
            - crew_full
            - forbidden
            - free_limit_reached
            - internal
            - invalid_code
            - invalid_id_token
            - invalid_invite_code
            - invalid_receipt
            - invalid_request
            - not_found
            - payload_too_large
            - rate_limited
            - receipt_in_use
            - subscription_required
            - too_many_attempts
            - too_many_crews
            - unauthorized
            - unavailable
            - unknown_trick
          type: string
        details:
          items:
            $ref: "#/components/schemas/ErrorDetail"
          type: array
        message:
          type: string
      required:
        - code
        - message
      type: object
    ErrorDetail:
      additionalProperties: false
      properties:
        location:
          examples:
            - body.name
          type: string
        message:
          type: string
      required:
        - location
        - message
      type: object
    ErrorEvent:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        error:
          $ref: "#/components/schemas/Error"
        messageId:
          format: uuid
          type: string
        status:
          format: int64
          type: integer
        type:
          enum:
            - error
          type: string
      required:
        - type
        - crewId
        - status
        - error
      type: object
    ForecastHour:
      additionalProperties: false
      properties:
        gustKt:
          format: double
          type: number
        periodS:
          format: double
          type:
            - number
            - "null"
        tideM:
          format: double
          type:
            - number
            - "null"
        time:
          format: int64
          type: integer
        waveM:
          format: double
          type:
            - number
            - "null"
        windDir:
          description: Where the wind comes from, in degrees clockwise from north
          format: int64
          type: integer
        windKt:
          format: double
          type: number
      required:
        - time
        - windKt
        - gustKt
        - windDir
        - waveM
        - periodS
        - tideM
      type: object
    ForecastLocation:
      additionalProperties: false
      properties:
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lon:
          format: double
          maximum: 180
          minimum: -180
          type: number
        tideStationId:
          maxLength: 64
          type:
            - string
            - "null"
      required:
        - lat
        - lon
        - tideStationId
      type: object
    Goal:
      additionalProperties: false
      properties:
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
        trickId:
          type: string
      required:
        - sport
        - trickId
      type: object
    GoalChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Goal"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - goal
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    HeartbeatEvent:
      additionalProperties: false
      properties:
        type:
          enum:
            - heartbeat
          type: string
      required:
        - type
      type: object
    IdentityProviders:
      additionalProperties: false
      properties:
        providers:
          items:
            enum:
              - apple
              - google
            type: string
          type: array
      required:
        - providers
      type: object
    JoinResult:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
      required:
        - crewId
      type: object
    JoinedEvent:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        redactionCount:
          description: It grows when a message is hidden or loses its sender. While it is unchanged, the client needs only later messages.
          format: int64
          type: integer
        type:
          enum:
            - joined
          type: string
      required:
        - type
        - crewId
        - redactionCount
      type: object
    Leaderboard:
      additionalProperties: false
      properties:
        entries:
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
          type: array
      required:
        - entries
      type: object
    LeaderboardEntry:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        displayName:
          type: string
        level:
          description: The all-time level.
          format: int64
          type: integer
        points:
          format: double
          type: number
        rank:
          description: Equal points share a rank.
          format: int64
          type: integer
        trickCount:
          format: int64
          type: integer
        userId:
          format: uuid
          type: string
      required:
        - rank
        - points
        - trickCount
        - userId
        - displayName
        - avatarUrl
        - level
      type: object
    MarkChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/TrickMark"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - mark
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    MarkFields:
      additionalProperties: false
      properties:
        markedAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type: integer
        source:
          enum:
            - onboarding
            - manual
          type: string
      required:
        - source
        - markedAt
      type: object
    MemberList:
      additionalProperties: false
      properties:
        members:
          items:
            $ref: "#/components/schemas/CrewMember"
          type: array
      required:
        - members
      type: object
    MembershipUpdate:
      additionalProperties: false
      properties:
        isMuted:
          type: boolean
        lastReadSequenceNumber:
          description: It never decreases.
          format: int64
          minimum: 0
          type: integer
      type: object
    Message:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        id:
          format: uuid
          type: string
        senderAvatarUrl:
          type:
            - string
            - "null"
        senderId:
          description: Null for a deleted rider.
          format: uuid
          type:
            - string
            - "null"
        senderName:
          type: string
        sentAt:
          format: int64
          type: integer
        sequenceNumber:
          description: Counts from 1 in each crew, without gaps.
          format: int64
          type: integer
        status:
          enum:
            - visible
            - hidden
            - blocked
          type: string
        text:
          type: string
      required:
        - id
        - crewId
        - sequenceNumber
        - senderId
        - senderName
        - senderAvatarUrl
        - text
        - status
        - sentAt
      type: object
    MessageFields:
      additionalProperties: false
      properties:
        text:
          description: 1 to 2,000 characters after trimming.
          maxLength: 8000
          type: string
      required:
        - text
      type: object
    MessageHiddenEvent:
      additionalProperties: false
      properties:
        crewId:
          format: uuid
          type: string
        messageId:
          format: uuid
          type: string
        type:
          enum:
            - message:hidden
          type: string
      required:
        - type
        - crewId
        - messageId
      type: object
    MessageNewEvent:
      additionalProperties: false
      properties:
        message:
          $ref: "#/components/schemas/Message"
        type:
          enum:
            - message:new
          type: string
      required:
        - type
        - message
      type: object
    MessagePage:
      additionalProperties: false
      properties:
        hasMore:
          description: Newer messages exist for a request with after, and otherwise older ones.
          type: boolean
        messages:
          items:
            $ref: "#/components/schemas/Message"
          type: array
      required:
        - messages
        - hasMore
      type: object
    MessagePreview:
      additionalProperties: false
      properties:
        senderId:
          description: Null for a deleted rider.
          format: uuid
          type:
            - string
            - "null"
        senderName:
          type: string
        sentAt:
          format: int64
          type: integer
        text:
          type: string
      required:
        - senderId
        - senderName
        - text
        - sentAt
      type: object
    Plan:
      additionalProperties: false
      properties:
        createdAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type: integer
        id:
          format: uuid
          type: string
        name:
          description: At most 60 characters after trimming.
          type: string
        plannedAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type:
            - integer
            - "null"
        sentToWatchAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type:
            - integer
            - "null"
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
        trickIds:
          items:
            type: string
          maxItems: 8
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - id
        - name
        - sport
        - trickIds
        - createdAt
        - plannedAt
        - sentToWatchAt
      type: object
    PlanChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Plan"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - plan
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    PlanFields:
      additionalProperties: false
      properties:
        createdAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type: integer
        name:
          description: At most 60 characters after trimming.
          type: string
        plannedAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type:
            - integer
            - "null"
        sentToWatchAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type:
            - integer
            - "null"
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
        trickIds:
          items:
            type: string
          maxItems: 8
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - name
        - sport
        - trickIds
        - createdAt
        - plannedAt
        - sentToWatchAt
      type: object
    PlayableClip:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        createdAt:
          format: int64
          type: integer
        displayName:
          type: string
        durationS:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        posterUrl:
          type: string
        trickId:
          type: string
        userId:
          format: uuid
          type: string
        videoUrl:
          type: string
      required:
        - videoUrl
        - id
        - trickId
        - durationS
        - createdAt
        - posterUrl
        - userId
        - displayName
        - avatarUrl
      type: object
    Profile:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        createdAt:
          format: int64
          type: integer
        displayName:
          type: string
        email:
          type: string
        homeSpotId:
          format: uuid
          type:
            - string
            - "null"
        id:
          format: uuid
          type: string
        isOnboarded:
          type: boolean
        isPaid:
          type: boolean
        notifyCrewMessages:
          type: boolean
        paidUntil:
          format: int64
          type:
            - integer
            - "null"
        showMessagePreviews:
          type: boolean
        sports:
          items:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
          type: array
        travelMode:
          type: boolean
        units:
          enum:
            - metric
            - imperial
          type: string
      required:
        - id
        - email
        - displayName
        - avatarUrl
        - sports
        - homeSpotId
        - travelMode
        - units
        - isOnboarded
        - notifyCrewMessages
        - showMessagePreviews
        - isPaid
        - paidUntil
        - createdAt
      type: object
    ProfileChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Profile"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - profile
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    ProfileUpdate:
      additionalProperties: false
      properties:
        displayName:
          description: 2 to 30 characters after trimming.
          type: string
        homeSpotId:
          format: uuid
          type:
            - string
            - "null"
        isOnboarded:
          type: boolean
        notifyCrewMessages:
          type: boolean
        showMessagePreviews:
          type: boolean
        sports:
          description: In the rider's order.
          items:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
          maxItems: 4
          type: array
          uniqueItems: true
        travelMode:
          type: boolean
        units:
          enum:
            - metric
            - imperial
          type: string
      type: object
    PushDevice:
      additionalProperties: false
      properties:
        platform:
          enum:
            - ios
            - android
          type: string
        token:
          maxLength: 1024
          minLength: 1
          type: string
      required:
        - platform
        - token
      type: object
    Readiness:
      additionalProperties: false
      properties:
        isRedisAvailable:
          description: Sync and session upload work without Redis.
          type: boolean
      required:
        - isRedisAvailable
      type: object
    ReceiptSubmission:
      additionalProperties: false
      properties:
        receipt:
          maxLength: 50000
          minLength: 1
          type: string
      required:
        - receipt
      type: object
    Report:
      additionalProperties: false
      properties:
        content:
          $ref: "#/components/schemas/ReportedContent"
          description: Absent when the target has been deleted.
        createdAt:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        reason:
          maxLength: 2000
          type: string
        reporterId:
          format: uuid
          type: string
        targetId:
          format: uuid
          type: string
        targetType:
          enum:
            - clip
            - message
            - user
          type: string
      required:
        - id
        - reporterId
        - createdAt
        - targetType
        - targetId
        - reason
      type: object
    ReportFields:
      additionalProperties: false
      properties:
        reason:
          maxLength: 2000
          type: string
        targetId:
          format: uuid
          type: string
        targetType:
          enum:
            - clip
            - message
            - user
          type: string
      required:
        - targetType
        - targetId
        - reason
      type: object
    ReportPage:
      additionalProperties: false
      properties:
        hasMore:
          type: boolean
        reports:
          items:
            $ref: "#/components/schemas/Report"
          type: array
      required:
        - reports
        - hasMore
      type: object
    ReportResolution:
      additionalProperties: false
      properties:
        status:
          enum:
            - hidden
            - dismissed
          type: string
      required:
        - status
      type: object
    ReportedContent:
      additionalProperties: false
      properties:
        authorId:
          format: uuid
          type:
            - string
            - "null"
        mediaUrl:
          type:
            - string
            - "null"
        text:
          type: string
      required:
        - authorId
        - text
        - mediaUrl
      type: object
    RiderCard:
      additionalProperties: false
      properties:
        state:
          enum:
            - landed
            - mastered
          type: string
        trickId:
          type: string
      required:
        - trickId
        - state
      type: object
    RiderProfile:
      additionalProperties: false
      properties:
        avatarUrl:
          type:
            - string
            - "null"
        cards:
          items:
            $ref: "#/components/schemas/RiderCard"
          type: array
        displayName:
          type: string
        id:
          format: uuid
          type: string
        isMember:
          type: boolean
        points:
          format: double
          type: number
        sports:
          items:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
          type: array
      required:
        - id
        - displayName
        - avatarUrl
        - sports
        - isMember
        - points
        - cards
      type: object
    SaveGoalInputBody:
      additionalProperties: false
      properties:
        trickId:
          type: string
      required:
        - trickId
      type: object
    SendCodeInputBody:
      additionalProperties: false
      properties:
        email:
          maxLength: 320
          type: string
      required:
        - email
      type: object
    Session:
      additionalProperties: false
      properties:
        avgHr:
          format: int64
          maximum: 300
          minimum: 0
          type:
            - integer
            - "null"
        conditions:
          $ref: "#/components/schemas/SessionConditions"
        distanceM:
          format: double
          maximum: 10000000
          minimum: 0
          type: number
        endedAt:
          description: At most 48 hours after startedAt.
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        maxSpeedKmh:
          format: double
          maximum: 300
          minimum: 0
          type: number
        name:
          description: At most 60 characters after trimming.
          type: string
        pointCount:
          format: int64
          type: integer
        routePreview:
          description: An encoded polyline, or empty.
          maxLength: 1000
          type: string
        source:
          enum:
            - phone
            - watch
            - manual
          type: string
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
        spotId:
          format: uuid
          type:
            - string
            - "null"
        startedAt:
          format: int64
          type: integer
        state:
          enum:
            - ended
            - reviewed
          type: string
        timeZone:
          examples:
            - Europe/Madrid
          pattern: ^[A-Za-z0-9_+:/-]{1,64}$
          type: string
      required:
        - pointCount
        - id
        - sport
        - spotId
        - name
        - source
        - state
        - startedAt
        - endedAt
        - timeZone
        - distanceM
        - maxSpeedKmh
        - avgHr
        - conditions
        - routePreview
      type: object
    SessionChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Session"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - session
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    SessionConditions:
      additionalProperties: false
      properties:
        gustKt:
          format: double
          maximum: 300
          minimum: 0
          type: number
        periodS:
          format: double
          maximum: 60
          minimum: 0
          type:
            - number
            - "null"
        tideM:
          format: double
          maximum: 30
          minimum: -30
          type:
            - number
            - "null"
        waveM:
          format: double
          maximum: 50
          minimum: 0
          type:
            - number
            - "null"
        windDir:
          format: double
          maximum: 360
          minimum: 0
          type: number
        windKt:
          format: double
          maximum: 300
          minimum: 0
          type: number
      required:
        - windKt
        - gustKt
        - windDir
        - waveM
        - periodS
        - tideM
      type:
        - object
        - "null"
    SessionUpdate:
      additionalProperties: false
      properties:
        name:
          description: At most 60 characters after trimming.
          type: string
        spotId:
          format: uuid
          type:
            - string
            - "null"
        state:
          enum:
            - ended
            - reviewed
          type: string
      type: object
    SessionUpload:
      additionalProperties: false
      properties:
        attempts:
          items:
            $ref: "#/components/schemas/AttemptUpload"
          maxItems: 2000
          type: array
        avgHr:
          format: int64
          maximum: 300
          minimum: 0
          type:
            - integer
            - "null"
        conditions:
          $ref: "#/components/schemas/SessionConditions"
        distanceM:
          format: double
          maximum: 10000000
          minimum: 0
          type: number
        endedAt:
          description: At most 48 hours after startedAt.
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        maxSpeedKmh:
          format: double
          maximum: 300
          minimum: 0
          type: number
        name:
          description: At most 60 characters after trimming.
          type: string
        routePreview:
          description: An encoded polyline, or empty.
          maxLength: 1000
          type: string
        source:
          enum:
            - phone
            - watch
            - manual
          type: string
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
        spotId:
          format: uuid
          type:
            - string
            - "null"
        startedAt:
          format: int64
          type: integer
        state:
          enum:
            - ended
            - reviewed
          type: string
        timeZone:
          examples:
            - Europe/Madrid
          pattern: ^[A-Za-z0-9_+:/-]{1,64}$
          type: string
        track:
          items:
            $ref: "#/components/schemas/TrackPoint"
          maxItems: 100000
          type: array
      required:
        - track
        - attempts
        - id
        - sport
        - spotId
        - name
        - source
        - state
        - startedAt
        - endedAt
        - timeZone
        - distanceM
        - maxSpeedKmh
        - avgHr
        - conditions
        - routePreview
      type: object
    SignInNonce:
      additionalProperties: false
      properties:
        nonce:
          type: string
      required:
        - nonce
      type: object
    SignInResult:
      additionalProperties: false
      properties:
        profile:
          $ref: "#/components/schemas/Profile"
        token:
          type: string
      required:
        - token
        - profile
      type: object
    SocialSignIn:
      additionalProperties: false
      properties:
        authorizationCode:
          description: Apple's code from the same sign-in. Account deletion needs it to revoke the authorization.
          maxLength: 2048
          type: string
        idToken:
          maxLength: 8192
          minLength: 1
          type: string
        provider:
          enum:
            - apple
            - google
          type: string
      required:
        - provider
        - idToken
      type: object
    SportRange:
      additionalProperties: false
      properties:
        goodDirs:
          description: Degrees from 0 to 360. An empty list accepts any direction.
          items:
            format: double
            type: number
          maxItems: 36
          type: array
        maxKt:
          format: double
          maximum: 100
          minimum: 0
          type: number
        minKt:
          format: double
          maximum: 100
          minimum: 0
          type: number
        sport:
          enum:
            - wake
            - kite
            - wing
            - surf
          type: string
      required:
        - sport
        - minKt
        - maxKt
        - goodDirs
      type: object
    Spot:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lon:
          format: double
          maximum: 180
          minimum: -180
          type: number
        name:
          description: 1 to 40 characters after trimming.
          type: string
        sportRanges:
          items:
            $ref: "#/components/schemas/SportRange"
          maxItems: 4
          type: array
        tideStationId:
          maxLength: 64
          type:
            - string
            - "null"
      required:
        - id
        - name
        - lat
        - lon
        - tideStationId
        - sportRanges
      type: object
    SpotChange:
      properties:
        data:
          description: Null for a tombstone.
          oneOf:
            - $ref: "#/components/schemas/Spot"
            - type: "null"
        id:
          type: string
        kind:
          enum:
            - spot
          type: string
        version:
          format: int64
          type: integer
      required:
        - kind
        - id
        - version
        - data
      type: object
    SpotFields:
      additionalProperties: false
      properties:
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lon:
          format: double
          maximum: 180
          minimum: -180
          type: number
        name:
          description: 1 to 40 characters after trimming.
          type: string
        sportRanges:
          items:
            $ref: "#/components/schemas/SportRange"
          maxItems: 4
          type: array
        tideStationId:
          maxLength: 64
          type:
            - string
            - "null"
      required:
        - name
        - lat
        - lon
        - tideStationId
        - sportRanges
      type: object
    Track:
      additionalProperties: false
      properties:
        points:
          items:
            $ref: "#/components/schemas/TrackPoint"
          type: array
      required:
        - points
      type: object
    TrackPoint:
      additionalProperties: false
      properties:
        accuracyM:
          description: Rounded to 0.1 m.
          format: double
          maximum: 100000000
          minimum: 0
          type:
            - number
            - "null"
        hr:
          description: Unfiltered, rounded to 1 bpm.
          format: double
          maximum: 65535
          minimum: 0
          type:
            - number
            - "null"
        lat:
          description: Rounded to 1e-6 degrees.
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lon:
          description: Rounded to 1e-6 degrees.
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        speed:
          description: Unfiltered, rounded to 0.01 m/s.
          format: double
          maximum: 10000
          minimum: 0
          type:
            - number
            - "null"
        t:
          description: Rounded to 1 ms.
          format: double
          type: number
      required:
        - t
        - lat
        - lon
        - speed
        - accuracyM
        - hr
      type: object
    TrickMark:
      additionalProperties: false
      properties:
        markedAt:
          format: int64
          maximum: 9999999999999
          minimum: 0
          type: integer
        source:
          enum:
            - onboarding
            - manual
          type: string
        trickId:
          type: string
      required:
        - trickId
        - source
        - markedAt
      type: object
    UploadTarget:
      additionalProperties: false
      properties:
        failureReason:
          enum:
            - too_long
            - too_large
            - unsupported_format
          type: string
        status:
          enum:
            - uploading
            - processing
            - ready
            - failed
            - hidden
            - deleted
          type: string
        uploadUrl:
          description: Relative to the API's address. It takes a PUT while the status is uploading.
          type: string
      required:
        - status
        - uploadUrl
      type: object
    VerifyCodeInputBody:
      additionalProperties: false
      properties:
        code:
          description: Six digits. Spaces and hyphens are ignored.
          maxLength: 32
          type: string
        email:
          maxLength: 320
          type: string
      required:
        - email
        - code
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  description: Times are epoch milliseconds. A renewed token is returned in the X-Renewed-Token header.
  title: Spindrift API
  version: 1.0.0
openapi: 3.1.0
paths:
  /auth/code:
    post:
      operationId: sendCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SendCodeInputBody"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Send a sign-in code by email
  /auth/nonce:
    post:
      operationId: createNonce
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInNonce"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Create a single-use nonce for a social sign-in
  /auth/providers:
    get:
      operationId: listIdentityProviders
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IdentityProviders"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: List the configured social sign-in providers
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Revoke this device's tokens
  /auth/social:
    post:
      operationId: verifyIdToken
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SocialSignIn"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Exchange a provider's ID token for a token
  /auth/verify:
    post:
      operationId: verifyCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyCodeInputBody"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Exchange a sign-in code for a token
  /bag:
    get:
      operationId: getBag
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Bag"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get the caller's bag, points and level
  /blocks:
    get:
      operationId: listBlocks
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List the riders whom the caller has blocked
  /blocks/{userId}:
    delete:
      operationId: unblockRider
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Unblock a rider
    put:
      operationId: blockRider
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Block a rider
  /clips:
    post:
      operationId: createClip
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClipRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadTarget"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Reserve a clip, or get the state of one that the caller has reserved
  /clips/{id}:
    delete:
      operationId: deleteClip
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete the caller's clip, in any status
    get:
      operationId: getClip
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlayableClip"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get a public clip with its video URL
  /clips/{id}/video:
    put:
      operationId: uploadClipVideo
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          video/mp4:
            schema:
              contentMediaType: application/octet-stream
              format: binary
              type: string
        required: true
      responses:
        "204":
          description: No Content
      summary: Upload the MP4 or MOV file of a reserved clip, of at most 50 MB
  /conditions:
    post:
      description: A POST keeps the position out of URLs, and so out of proxy logs and crash reports.
      operationId: getConditions
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ForecastLocation"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConditionsSnapshot"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get the hourly forecast for a position
  /crews:
    get:
      operationId: listCrews
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CrewList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List the caller's crews with their last message and unread count
  /crews/join:
    post:
      operationId: joinCrew
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CrewInvite"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JoinResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Join the crew that has an invite code
  /crews/{crewId}:
    delete:
      operationId: deleteCrew
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete a crew and its messages (owner only)
    put:
      operationId: createCrew
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CrewFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Create a crew that the caller owns
  /crews/{crewId}/leaderboard:
    get:
      operationId: getLeaderboard
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: sport
          schema:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Rank a crew's members by the tricks that they landed in the last 30 days
  /crews/{crewId}/members:
    get:
      operationId: listMembers
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List a crew's members
  /crews/{crewId}/members/{userId}:
    delete:
      operationId: removeMember
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Leave a crew, or remove another member (owner only)
  /crews/{crewId}/membership:
    patch:
      operationId: updateMembership
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MembershipUpdate"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Mute a crew or mark its messages as read
  /crews/{crewId}/messages:
    get:
      operationId: listMessages
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
        - description: Return the messages that follow this sequence number.
          explode: false
          in: query
          name: after
          schema:
            default: -1
            description: Return the messages that follow this sequence number.
            format: int64
            minimum: -1
            type: integer
        - description: Return the messages that precede this sequence number.
          explode: false
          in: query
          name: before
          schema:
            description: Return the messages that precede this sequence number.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get a page of a crew's messages
  /crews/{crewId}/messages/{messageId}:
    put:
      operationId: sendMessage
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: messageId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageFields"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Send a message without a socket. A repeated id returns the stored message
  /goals/{sport}:
    delete:
      operationId: deleteGoal
      parameters:
        - in: path
          name: sport
          required: true
          schema:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Unpin a sport's goal trick
    put:
      operationId: saveGoal
      parameters:
        - in: path
          name: sport
          required: true
          schema:
            enum:
              - wake
              - kite
              - wing
              - surf
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SaveGoalInputBody"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Pin a sport's goal trick
  /health:
    get:
      operationId: getHealth
      responses:
        "200":
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Check that the process is running
  /marks/{trickId}:
    delete:
      operationId: deleteMark
      parameters:
        - in: path
          name: trickId
          required: true
          schema:
            pattern: ^[a-z0-9-]+$
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Remove a trick's mark
    put:
      operationId: saveMark
      parameters:
        - in: path
          name: trickId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Mark a trick as landed
  /me:
    delete:
      description: From then on every token of the account, in a repeated call too, gets 401 account_deleted.
      operationId: deleteAccount
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete the account
    get:
      operationId: getProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get the caller's profile
    put:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileUpdate"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Change the given fields of the caller's profile
  /me/avatar:
    delete:
      operationId: deleteAvatar
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete the caller's avatar
    put:
      operationId: saveAvatar
      requestBody:
        content:
          image/jpeg:
            schema:
              contentMediaType: application/octet-stream
              format: binary
              type: string
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Replace the caller's avatar with a JPEG of at most 1024 x 1024 pixels
  /me/clip-usage:
    get:
      operationId: getClipUsage
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClipUsage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Count the caller's clips against the free limit
  /me/data-counts:
    get:
      operationId: countAccountData
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DataCounts"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Count what deleting the account removes
  /me/export:
    get:
      operationId: exportAccountData
      responses:
        "200":
          content:
            application/json:
              schema:
                additionalProperties: true
                type: object
          description: formatVersion, exportedAt, profile and one array for each kind of data. A failure during the transfer aborts the connection.
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Download all of the caller's data
  /media/avatars/{id}:
    get:
      operationId: getAvatar
      parameters:
        - in: path
          name: id
          required: true
          schema:
            type: string
        - in: query
          name: expires
          required: true
          schema:
            type: string
        - in: query
          name: signature
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: The file, or with status 206 a range of it
      security: []
      summary: Get an avatar by signed URL
  /media/posters/{id}:
    get:
      operationId: getClipPoster
      parameters:
        - in: path
          name: id
          required: true
          schema:
            type: string
        - in: query
          name: expires
          required: true
          schema:
            type: string
        - in: query
          name: signature
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: The file, or with status 206 a range of it
      security: []
      summary: Get a clip's poster by signed URL
  /media/videos/{id}:
    get:
      operationId: getClipVideo
      parameters:
        - in: path
          name: id
          required: true
          schema:
            type: string
        - in: query
          name: expires
          required: true
          schema:
            type: string
        - in: query
          name: signature
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            video/mp4:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: The file, or with status 206 a range of it
      security: []
      summary: Get a clip's video by signed URL
  /plans/{id}:
    delete:
      operationId: deletePlan
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete a plan
    put:
      operationId: savePlan
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlanFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Create or replace a plan
  /push/device:
    put:
      operationId: registerPushDevice
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushDevice"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Set this device's push token. Sign-out removes it
  /ready:
    get:
      operationId: getReadiness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Readiness"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      security: []
      summary: Check that the server can reach PostgreSQL
  /reports:
    post:
      operationId: createReport
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Report a clip, a message or a rider
  /riders/{userId}:
    get:
      operationId: getRider
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RiderProfile"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get a rider's public profile
  /riders/{userId}/clips:
    get:
      operationId: listRiderClips
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: cursor
          schema:
            format: int64
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClipPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List a rider's public clips, newest first
  /sessions:
    post:
      operationId: createSession
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionUpload"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Upload a session; a stored or deleted id is ignored
  /sessions/{id}:
    delete:
      operationId: deleteSession
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete a session with its track and attempts
    patch:
      operationId: updateSession
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionUpdate"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Change the given fields of a session
  /sessions/{id}/attempts/{attemptId}:
    delete:
      operationId: deleteAttempt
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: attemptId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete an attempt
    put:
      operationId: saveAttempt
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: attemptId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AttemptFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Add or correct an attempt
  /sessions/{id}/track:
    get:
      operationId: getTrack
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Track"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Get a session's track
  /socket:
    get:
      operationId: openSocket
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClientEvent"
        description: Each text frame from the client.
      responses:
        "101":
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: "#/components/schemas/JoinedEvent"
                  - $ref: "#/components/schemas/MessageNewEvent"
                  - $ref: "#/components/schemas/MessageHiddenEvent"
                  - $ref: "#/components/schemas/ErrorEvent"
                  - $ref: "#/components/schemas/CrewChangedEvent"
                  - $ref: "#/components/schemas/HeartbeatEvent"
          description: Each text frame from the server.
      summary: Open the chat WebSocket
  /spots/{id}:
    delete:
      operationId: deleteSpot
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Delete a spot, and clear it from the profile and from sessions
    put:
      operationId: saveSpot
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SpotFields"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Create or replace a spot
  /staff/reports:
    get:
      operationId: listReports
      parameters:
        - explode: false
          in: query
          name: status
          schema:
            default: open
            enum:
              - open
              - hidden
              - dismissed
            type: string
        - description: The id of the last report of the previous page.
          explode: false
          in: query
          name: after
          schema:
            description: The id of the last report of the previous page.
            format: uuid
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 50
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List reports with their content (moderators only)
  /staff/reports/{id}:
    patch:
      operationId: resolveReport
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportResolution"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Hide a report's target or dismiss its reports (moderators only)
  /subscription/receipts:
    post:
      operationId: submitReceipt
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReceiptSubmission"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: Verify a store receipt and tie its subscription to the caller
  /sync:
    get:
      description: Each entity appears once, at its latest version, so an attempt can precede its session. A session's tombstone implies those of its attempts.
      operationId: listChanges
      parameters:
        - description: The cursor of the previous page, or 0.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page, or 0.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 500
            format: int64
            maximum: 1000
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List the changes after a cursor
  /tricks/{trickId}/clips:
    get:
      operationId: listTrickClips
      parameters:
        - in: path
          name: trickId
          required: true
          schema:
            maxLength: 100
            pattern: ^[a-z0-9-]+$
            type: string
        - explode: false
          in: query
          name: cursor
          schema:
            format: int64
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClipPage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
          description: Error
      summary: List a trick's public clips, newest first
security:
  - bearer: []

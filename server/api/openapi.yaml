openapi: 3.0.3
info:
  title: Tallyberry API
  version: 1.0.0
  description: |
    Accounts, families and the sync protocol of Tallyberry.

    - Errors are RFC 9457 problem documents with a stable `code`.
    - A request body is at most 1 MiB. Unknown properties are ignored.
    - An empty query parameter counts as omitted.
    - Names, titles and notes (`x-trim`) are trimmed, and their lengths count Unicode code points.
    - A request may omit a property that has a default, or send null for it. A response always includes it.
    - A property marked `x-server-owned` is ignored in a request and always present in a response.
    - A record's timestamps are returned in UTC with three fractional digits. Years range from 1 to 9999.
security:
  - bearerAuth: []

paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201': { $ref: '#/components/responses/SessionResponse' }
        '409': { $ref: '#/components/responses/ProblemResponse' }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/signin:
    post:
      operationId: signIn
      summary: Create a session
      description: An unknown email and a wrong password are both 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/signout:
    post:
      operationId: signOut
      summary: Revoke the session of the bearer token
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/verify:
    post:
      operationId: verifyPassword
      summary: Check a password without creating a session
      description: |
        Takes no token, so that a device whose session has ended can still reset a forgotten parent PIN.
        It answers and is throttled like `POST /auth/signin`, with which it shares its counters.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '204': { description: The password is correct. }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/recover:
    post:
      operationId: recoverAccount
      summary: Set a new password with the recovery code
      description: |
        Consumes the code, revokes every session of the account and creates a new one.
        An unknown email and a wrong code are both 401 `invalid_recovery_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoverAccountRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /account:
    get:
      operationId: getAccount
      summary: Read the signed-in parent
      responses:
        '200': { $ref: '#/components/responses/ParentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateAccount
      summary: Set the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateAccountRequest' }
      responses:
        '200': { $ref: '#/components/responses/ParentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /account/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke every other session
      description: A wrong `currentPassword` is 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204': { description: The password is changed. }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /account/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Issue a single-use recovery code, which replaces the previous one
      description: A wrong `password` is 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '201':
          description: The code. The server stores only its hash.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCodeEnvelope' }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /account/delete:
    post:
      operationId: deleteAccount
      summary: Delete the account
      description: |
        The account's transactions stay, with `parentUid` null. A wrong `password` is 403 `wrong_password`.
        A family's only parent gets 409 `last_parent` and must delete the family first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: The account and its sessions are deleted. }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /families:
    post:
      operationId: createFamily
      summary: Create a family, with the signed-in parent as its owner
      description: A parent who has a family gets 409 `already_in_family`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFamilyRequest' }
      responses:
        '201': { $ref: '#/components/responses/FamilyResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /families/join:
    post:
      operationId: joinFamily
      summary: Join a family as a co-parent
      description: |
        An unknown code is 404 `invalid_invite_code`. Joining the parent's own family again is 200, and another
        family 409 `already_in_family`. A family with 10 parents is 409 `limit_exceeded`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinFamilyRequest' }
      responses:
        '200': { $ref: '#/components/responses/FamilyResponse' }
        '429': { $ref: '#/components/responses/RateLimitResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /families/{id}:
    delete:
      operationId: deleteFamily
      summary: Delete the family and every row of it
      description: The parents' accounts and sessions stay, so that their devices receive 403 `not_family_member`.
      parameters:
        - $ref: '#/components/parameters/FamilyIdPath'
      responses:
        '204': { description: The family is deleted. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /families/{id}/invite/regenerate:
    post:
      operationId: regenerateInviteCode
      summary: Replace the invite code
      parameters:
        - $ref: '#/components/parameters/FamilyIdPath'
      responses:
        '200': { $ref: '#/components/responses/FamilyResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /families/{id}/members/{uid}:
    delete:
      operationId: removeMember
      summary: Remove another parent, or leave the family
      description: |
        Replaces the invite code. If the owner is removed, the earliest remaining member becomes the owner.
        A family's only parent gets 409 `last_parent`.
      parameters:
        - $ref: '#/components/parameters/FamilyIdPath'
        - { name: uid, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The parent no longer has access to the family. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Apply a device's queued changes, in order
      description: |
        Each change has its own result; an invalid one affects no other. Sending a `changeId` again returns its
        stored result and changes nothing.
      parameters:
        - $ref: '#/components/parameters/FamilyIdQuery'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per change, in the order of the request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /sync/pull:
    get:
      operationId: pullRecords
      summary: Read the records that changed after a cursor
      parameters:
        - $ref: '#/components/parameters/FamilyIdQuery'
        - name: since
          in: query
          description: |
            The `cursor` of the previous pull. Omitted on a device's first pull. An ISO 8601 date, or a time without
            seconds or an offset, is also accepted, with UTC as the default offset.
          schema: { type: string, format: date-time }
        - name: timeoutSeconds
          in: query
          description: How long to wait for a change when there is none after `since`.
          schema: { type: integer, minimum: 0, maximum: 15, default: 0 }
      responses:
        '200':
          description: At most 1,000 transactions, and every other record that changed after `since`.
          headers:
            Renewed-Token:
              description: Present when the bearer token is over a day old. A later token for the same session.
              schema: { type: string }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200': { description: The process is running. }

  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether the server can reach its database
      security: []
      responses:
        '200': { description: The server can serve requests. }
        default: { $ref: '#/components/responses/ProblemResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    FamilyIdPath:
      name: id
      in: path
      required: true
      description: Any id other than that of the parent's family is 403 `not_family_member`.
      schema: { type: string, format: uuid }
    FamilyIdQuery:
      name: familyId
      in: query
      description: The family whose data the device holds. Any other than the parent's is 403 `not_family_member`.
      schema: { type: string, format: uuid }

  responses:
    SessionResponse:
      description: A session token and its parent.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    ParentResponse:
      description: The signed-in parent.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ParentEnvelope' }
    FamilyResponse:
      description: The stored family.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/FamilyEnvelope' }
    ProblemResponse:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    RateLimitResponse:
      description: Too many attempts for this account or from this address.
      headers:
        Retry-After:
          description: Seconds until the next attempt is allowed.
          required: true
          schema: { type: integer }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthenticated
        - invalid_credentials
        - invalid_recovery_code
        - wrong_password
        - not_family_member
        - not_found
        - method_not_allowed
        - invalid_invite_code
        - email_taken
        - already_in_family
        - last_parent
        - limit_exceeded
        - already_decided
        - insufficient_balance
        - invalid_transition
        - rate_limited
        - internal_error
        - unavailable
    Problem:
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: 'For developers. For `invalid_request`, it names the field.' }

    Email:
      type: string
      description: Case and outer whitespace are ignored.
      x-trim: true
      minLength: 3
      maxLength: 254
    Password:
      type: string
      minLength: 1
      maxLength: 1024
    NewPassword:
      type: string
      description: From 8 characters to 72 bytes of UTF-8. Never trimmed or truncated.
      minLength: 8
      maxLength: 72
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    RecoverAccountRequest:
      type: object
      required: [email, recoveryCode, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        recoveryCode: { $ref: '#/components/schemas/TypedCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordConfirmation:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    UpdateAccountRequest:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, x-trim: true, maxLength: 30, description: Empty when the parent has none. }
    TypedCode:
      type: string
      description: Case, whitespace and hyphens are ignored.
      minLength: 1
      maxLength: 64
    RecoveryCodeEnvelope:
      type: object
      required: [recoveryCode]
      properties:
        recoveryCode: { type: string, description: Four hyphenated groups of five characters. }
    Role:
      type: string
      enum: [owner, coparent]
    Parent:
      type: object
      required: [uid, email, displayName, familyId, role, hasRecoveryCode, createdAt]
      properties:
        uid: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        familyId: { type: string, format: uuid, nullable: true }
        role: { allOf: [{ $ref: '#/components/schemas/Role' }], nullable: true }
        hasRecoveryCode: { type: boolean }
        createdAt: { type: string, format: date-time }
    ParentEnvelope:
      type: object
      required: [parent]
      properties:
        parent: { $ref: '#/components/schemas/Parent' }
    Session:
      type: object
      required: [token, parent]
      properties:
        token: { type: string }
        parent: { $ref: '#/components/schemas/Parent' }

    CreateFamilyRequest:
      type: object
      required: [name, currencyName, theme, timeZone, parentPinHash, parentPinSalt]
      properties:
        name: { $ref: '#/components/schemas/FamilyName' }
        currencyName: { $ref: '#/components/schemas/CurrencyName' }
        currencySingular: { type: string, x-trim: true, minLength: 1, maxLength: 12, nullable: true, default: null }
        theme: { $ref: '#/components/schemas/ThemeName' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        parentPinHash: { $ref: '#/components/schemas/PinHash' }
        parentPinSalt: { type: string, minLength: 1, maxLength: 128 }
    JoinFamilyRequest:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { $ref: '#/components/schemas/TypedCode' }
    FamilyEnvelope:
      type: object
      required: [family]
      properties:
        family: { $ref: '#/components/schemas/Family' }

    FamilyName: { type: string, x-trim: true, minLength: 1, maxLength: 40 }
    CurrencyName: { type: string, x-trim: true, minLength: 1, maxLength: 12 }
    Title: { type: string, x-trim: true, minLength: 1, maxLength: 40 }
    IconName: { type: string, minLength: 1, maxLength: 64, description: A MaterialCommunityIcons name. }
    TimeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA time zone name. }
    PinHash: { type: string, minLength: 1, maxLength: 128, description: SHA-256 over salt + PIN. Opaque to the server. }
    ThemeName:
      type: string
      enum: [berry, ocean, forest, sunset, space, candy]
    HueName:
      type: string
      enum: [coral, orange, gold, green, teal, blue, violet, pink]
    AvatarId:
      type: string
      enum: [cat, dog, rabbit, panda, penguin, owl, koala, unicorn-variant, turtle, fish, elephant, bee, butterfly, dolphin, duck, horse-variant, jellyfish, ladybug, pig-variant, robot-happy, rocket-launch, snail, cow, teddy-bear]
    DisplayMode:
      type: string
      enum: [preReader, standard, teen]
    Frequency:
      type: string
      enum: [daily, weekly, unlimited]
    TransactionKind:
      type: string
      enum: [earn, redeem, deduct, adjust]
    TransactionStatus:
      type: string
      enum: [pending, approved, rejected]
    StatusReason:
      type: string
      enum: [duplicate, out_of_stock, insufficient_balance, capped, undone, withdrawn]
    Actor:
      type: string
      enum: [parent, child]
    DecisionAction:
      type: string
      enum: [approve, reject, undo, fulfill]

    Family:
      type: object
      required: [id, name, currencyName, theme, timeZone, parentPinHash, kioskEnabled, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/FamilyName' }
        currencyName: { $ref: '#/components/schemas/CurrencyName' }
        currencySingular: { type: string, x-trim: true, minLength: 1, maxLength: 12, nullable: true, default: null }
        theme: { $ref: '#/components/schemas/ThemeName' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        inviteCode: { type: string, description: Set by the server., x-server-owned: true }
        parentPinHash: { $ref: '#/components/schemas/PinHash' }
        parentPinSalt: { type: string, maxLength: 128, default: '', description: Empty keeps the stored salt. }
        kioskEnabled: { type: boolean }
        createdAt: { type: string, format: date-time, description: Set by the server., x-server-owned: true }
        updatedAt: { type: string, format: date-time }
    Member:
      type: object
      required: [uid, familyId, email, displayName, role, joinedAt]
      properties:
        uid: { type: string, format: uuid }
        familyId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        joinedAt: { type: string, format: date-time }
    Pause:
      type: object
      description: The days on which a child has no tasks. Both dates are included.
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
    Child:
      type: object
      required: [id, name, birthYear, avatarId, color, pinHash, pinSalt, archived, updatedAt]
      properties:
        id: { type: string, format: uuid }
        familyId: { type: string, format: uuid, description: Set by the server., x-server-owned: true }
        name: { type: string, x-trim: true, minLength: 1, maxLength: 30 }
        birthYear: { type: integer, minimum: 1900, maximum: 2200 }
        avatarId: { $ref: '#/components/schemas/AvatarId' }
        color: { $ref: '#/components/schemas/HueName' }
        pinHash: { $ref: '#/components/schemas/PinHash' }
        pinSalt: { type: string, minLength: 1, maxLength: 128 }
        archived: { type: boolean }
        balance: { type: integer, description: Set by the server., x-server-owned: true }
        lifetimeEarned: { type: integer, description: Set by the server., x-server-owned: true }
        sortIndex: { type: integer, format: int32, default: 0 }
        displayMode:
          description: Null selects the mode from the child's age.
          allOf: [{ $ref: '#/components/schemas/DisplayMode' }]
          nullable: true
          default: null
        goalRewardId: { type: string, format: uuid, nullable: true, default: null }
        earnedBadgeIds:
          description: The badges that have been celebrated.
          type: array
          items: { type: string, minLength: 1, maxLength: 40 }
          maxItems: 100
          default: []
        lastCelebratedAt:
          description: The time of the latest approval or bonus that the child has been shown.
          type: string
          format: date-time
          nullable: true
          default: null
        pauses: { type: array, items: { $ref: '#/components/schemas/Pause' }, maxItems: 500, default: [] }
        deleted: { type: boolean, default: false }
        updatedAt: { type: string, format: date-time }
    Task:
      type: object
      required: [id, title, icon, value, frequency, childIds, needsApproval, sortIndex, active, updatedAt]
      properties:
        id: { type: string, format: uuid }
        familyId: { type: string, format: uuid, description: Set by the server., x-server-owned: true }
        title: { $ref: '#/components/schemas/Title' }
        icon: { $ref: '#/components/schemas/IconName' }
        value: { type: integer, minimum: 1, maximum: 1000 }
        frequency: { $ref: '#/components/schemas/Frequency' }
        childIds: { type: array, items: { type: string, format: uuid }, maxItems: 200 }
        needsApproval: { type: boolean }
        minAge: { type: integer, minimum: 0, maximum: 99, nullable: true, default: null }
        maxAge: { type: integer, minimum: 0, maximum: 99, nullable: true, default: null }
        sortIndex: { type: integer, format: int32 }
        active: { type: boolean }
        templateId: { type: string, minLength: 1, maxLength: 64, nullable: true, default: null }
        weekdays:
          description: The days of a daily task, from 1 (Monday) to 7 (Sunday).
          type: array
          items: { type: integer, minimum: 1, maximum: 7 }
          minItems: 1
          uniqueItems: true
          default: [1, 2, 3, 4, 5, 6, 7]
        alternateWeekStart:
          description: The Monday of any week in which an every-other-week task is scheduled.
          type: string
          format: date
          nullable: true
          default: null
        isOneTime: { type: boolean, default: false }
        timeOfDay: { type: string, enum: [morning, afternoon, evening, any], default: any }
        assignmentMode: { type: string, enum: [perChild, exclusive, rotation], default: perChild }
        createdDate:
          description: The task cannot break a streak on a day before this one.
          type: string
          format: date
          nullable: true
          default: null
        deleted: { type: boolean, default: false }
        updatedAt: { type: string, format: date-time }
    Reward:
      type: object
      required: [id, title, icon, cost, needsApproval, sortIndex, active, updatedAt]
      properties:
        id: { type: string, format: uuid }
        familyId: { type: string, format: uuid, description: Set by the server., x-server-owned: true }
        title: { $ref: '#/components/schemas/Title' }
        icon: { $ref: '#/components/schemas/IconName' }
        cost: { type: integer, minimum: 1, maximum: 10000 }
        weeklyStock: { type: integer, minimum: 1, maximum: 1000, nullable: true, default: null }
        stockPerChild: { type: boolean, default: false }
        childIds:
          description: The children who can redeem the reward. Empty means every child.
          type: array
          items: { type: string, format: uuid }
          maxItems: 200
          default: []
        needsApproval: { type: boolean }
        sortIndex: { type: integer, format: int32 }
        active: { type: boolean }
        templateId: { type: string, minLength: 1, maxLength: 64, nullable: true, default: null }
        deleted: { type: boolean, default: false }
        updatedAt: { type: string, format: date-time }
    HouseRule:
      type: object
      required: [id, title, icon, amount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        familyId: { type: string, format: uuid, description: Set by the server., x-server-owned: true }
        title: { $ref: '#/components/schemas/Title' }
        icon: { $ref: '#/components/schemas/IconName' }
        amount: { type: integer, minimum: 1, maximum: 1000 }
        sortIndex: { type: integer, format: int32, default: 0 }
        deleted: { type: boolean, default: false }
        updatedAt: { type: string, format: date-time }
    Transaction:
      type: object
      required: [id, childId, kind, title, amount, status, actor, createdAt, localDate, deviceId]
      properties:
        id: { type: string, format: uuid }
        familyId: { type: string, format: uuid, description: Set by the server., x-server-owned: true }
        childId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        refId:
          description: The task of an `earn`, the reward of a `redeem` or the house rule of a `deduct`.
          type: string
          format: uuid
          nullable: true
          default: null
        title:
          description: The title of `refId` at the time, or a reason.
          type: string
          x-trim: true
          minLength: 1
          maxLength: 80
        amount:
          description: |
            Positive for `earn` (to 1,000), negative for `redeem` (to -10,000) and `deduct` (to -1,000), and either
            for `adjust`. Only an amount that was `capped` can be 0.
          type: integer
          minimum: -100000
          maximum: 100000
        status: { $ref: '#/components/schemas/TransactionStatus' }
        statusReason: { allOf: [{ $ref: '#/components/schemas/StatusReason' }], nullable: true, default: null }
        actor: { $ref: '#/components/schemas/Actor' }
        parentUid:
          description: The parent who created it. Null for a child's transaction and after account deletion.
          type: string
          format: uuid
          nullable: true
          default: null
        createdAt: { type: string, format: date-time }
        localDate: { type: string, format: date, description: The day that it counts for in the family's time zone. }
        decidedAt: { type: string, format: date-time, nullable: true, default: null }
        fulfilledAt: { type: string, format: date-time, nullable: true, default: null }
        rejectionNote: { type: string, x-trim: true, maxLength: 200, nullable: true, default: null }
        limitKey:
          description: Opaque. The limit is reached when `limitCount` transactions that are not rejected have this key.
          type: string
          minLength: 1
          maxLength: 200
          nullable: true
          default: null
        limitCount: { type: integer, minimum: 1, maximum: 1000, nullable: true, default: null }
        deviceId: { $ref: '#/components/schemas/DeviceId' }

    DeviceId: { type: string, minLength: 1, maxLength: 64 }
    ChangedFields:
      description: |
        The properties of `record` that the device edited; omitted means all. The latest `updatedAt` wins per
        property. `minAge` is listed with `maxAge`, and a PIN hash with its salt.
      type: array
      items: { type: string, maxLength: 40 }
      maxItems: 40
    SaveFamilyChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [saveFamily] }
        record: { $ref: '#/components/schemas/Family' }
        changedFields: { $ref: '#/components/schemas/ChangedFields' }
    SaveChildChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [saveChild] }
        record: { $ref: '#/components/schemas/Child' }
        changedFields: { $ref: '#/components/schemas/ChangedFields' }
    SaveTaskChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [saveTask] }
        record: { $ref: '#/components/schemas/Task' }
        changedFields: { $ref: '#/components/schemas/ChangedFields' }
    SaveRewardChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [saveReward] }
        record: { $ref: '#/components/schemas/Reward' }
        changedFields: { $ref: '#/components/schemas/ChangedFields' }
    SaveHouseRuleChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [saveHouseRule] }
        record: { $ref: '#/components/schemas/HouseRule' }
        changedFields: { $ref: '#/components/schemas/ChangedFields' }
    CreateTransactionChange:
      type: object
      required: [changeId, deviceId, type, record]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [createTransaction] }
        record: { $ref: '#/components/schemas/Transaction' }
    DecideTransactionChange:
      type: object
      required: [changeId, deviceId, type, transactionId, action, decidedAt]
      properties:
        changeId: { type: string, format: uuid }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        type: { type: string, enum: [decideTransaction] }
        transactionId: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/DecisionAction' }
        actor:
          description: |
            A child's `reject` is stored with the reason `withdrawn`. Omitted means `parent`, except that rejecting
            a fulfilled redemption requires it.
          allOf: [{ $ref: '#/components/schemas/Actor' }]
        decidedAt: { type: string, format: date-time }
        rejectionNote: { type: string, x-trim: true, maxLength: 200, nullable: true }
    Change:
      oneOf:
        - $ref: '#/components/schemas/SaveFamilyChange'
        - $ref: '#/components/schemas/SaveChildChange'
        - $ref: '#/components/schemas/SaveTaskChange'
        - $ref: '#/components/schemas/SaveRewardChange'
        - $ref: '#/components/schemas/SaveHouseRuleChange'
        - $ref: '#/components/schemas/CreateTransactionChange'
        - $ref: '#/components/schemas/DecideTransactionChange'
      discriminator:
        propertyName: type
        mapping:
          saveFamily: '#/components/schemas/SaveFamilyChange'
          saveChild: '#/components/schemas/SaveChildChange'
          saveTask: '#/components/schemas/SaveTaskChange'
          saveReward: '#/components/schemas/SaveRewardChange'
          saveHouseRule: '#/components/schemas/SaveHouseRuleChange'
          createTransaction: '#/components/schemas/CreateTransactionChange'
          decideTransaction: '#/components/schemas/DecideTransactionChange'
    ChangeResult:
      type: object
      required: [changeId, status]
      properties:
        changeId: { type: string, description: Empty when the change had none. }
        status: { type: integer, description: 200 or a 4xx HTTP status. }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
    Records:
      type: object
      required: [members, children, tasks, rewards, houseRules, transactions]
      properties:
        family: { $ref: '#/components/schemas/Family' }
        members:
          description: Every member when any member was added, edited or removed; otherwise empty.
          type: array
          items: { $ref: '#/components/schemas/Member' }
        children: { type: array, items: { $ref: '#/components/schemas/Child' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        rewards: { type: array, items: { $ref: '#/components/schemas/Reward' } }
        houseRules: { type: array, items: { $ref: '#/components/schemas/HouseRule' } }
        transactions: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' }, maxItems: 200 }
    PushResponse:
      type: object
      required: [results, records]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ChangeResult' } }
        records:
          description: The stored version of every record that the changes named, whether or not they succeeded.
          allOf: [{ $ref: '#/components/schemas/Records' }]
    PullResponse:
      type: object
      required: [records, cursor, hasMore, remainingCount]
      properties:
        records: { $ref: '#/components/schemas/Records' }
        cursor: { type: string, description: The `since` of the next pull. An ISO time with microseconds. }
        hasMore: { type: boolean }
        remainingCount:
          description: The number of transactions after `cursor`, for a progress bar. Null unless `since` was omitted.
          type: integer
          nullable: true

openapi: 3.0.3
info:
  title: Zanat API
  version: '1'
  description: |
    The contract between the Zanat app and its server.

    Before validation, text is trimmed, normalized to NFC and stripped of invisible characters, and a
    property tagged `normalize: line` has its white space collapsed. Lengths count Unicode code points.
    Pay is monthly, in new Albanian lek (ALL). A list returns 20 items a page; pass `next_cursor`
    as `cursor` for the following page. Errors are RFC 9457 problem details.
security:
  - bearerAuth: []

paths:
  # Sign-in

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Send a 6-digit sign-in code by SMS
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200':
          description: The code was handed to the SMS gateway.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeReceipt' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session token, creating the account if the number is new
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out, revoking the caller's token
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Account

  /me:
    get:
      operationId: getCurrentUser
      summary: Get the caller's account
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    patch:
      operationId: updateCurrentUser
      summary: Change the given fields of the caller's account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: The updated account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account and erase their personal data
      description: With open jobs the answer is 409 `open_jobs_exist`, unless `close_open_jobs` is true.
      parameters:
        - { name: close_open_jobs, in: query, schema: { type: boolean } }
      responses:
        '204': { description: The account is deleted and its tokens are revoked. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/export:
    get:
      operationId: exportCurrentUser
      summary: Get a copy of the caller's data
      responses:
        '200':
          description: The data.
          content: { application/json: { schema: { $ref: '#/components/schemas/DataExport' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Safety

  /reports:
    post:
      operationId: createReport
      summary: Report another user's job, or a message that the caller received
      description: |
        A repeated id, or a second report while the caller's first on that target is open, succeeds
        and changes nothing. The limit is 20 reports a day.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/blocks:
    get:
      operationId: listBlocks
      summary: List the users whom the caller blocked, most recent first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of blocks.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/blocks/{user_id}:
    parameters:
      - { name: user_id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: addBlock
      summary: Block an employer who has published a job, or a seeker who contacted the caller
      description: Any other id gives 404, whether or not it is a user's.
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/ProblemResult' }
    delete:
      operationId: removeBlock
      summary: Unblock a user
      responses:
        '204': { description: The caller does not block the user. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Profiles and companies

  /me/profile:
    get:
      operationId: getProfile
      summary: Get the caller's CV, or 404 before the first save
      responses:
        '200':
          description: The CV and job preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/SeekerProfile' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    put:
      operationId: saveProfile
      summary: Create or replace the caller's CV
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SeekerProfile' } } }
      responses:
        '200':
          description: The stored CV.
          content: { application/json: { schema: { $ref: '#/components/schemas/SeekerProfile' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/company:
    get:
      operationId: getOwnCompany
      summary: Get the caller's company, or 404 before the first save
      responses:
        '200':
          description: The company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    put:
      operationId: saveCompany
      summary: Create or replace the caller's company
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyInput' } } }
      responses:
        '200':
          description: The stored company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /companies/{company_id}:
    get:
      operationId: getCompany
      summary: Get a company profile
      parameters:
        - $ref: '#/components/parameters/CompanyID'
      responses:
        '200':
          description: The company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Media

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a photo or a video under a client-generated id
      description: |
        A photo is JPEG or PNG of at most 50 megapixels. A video is H.264 or HEVC in MP4 or MOV,
        of at most 60.5 seconds. Either has at most 50 MB. Repeating an id returns the stored upload.
        A body that stalls or ends early gives 408, and can be sent again.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MediaUpload' } } }
      responses:
        '200':
          description: The stored upload. It is deleted after 7 days unless it is attached.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /media/{key}:
    get:
      operationId: downloadMedia
      summary: Download a photo or a video
      description: Media of published jobs and of companies needs no token. Media that the caller may not read gives 404.
      security: [{}, bearerAuth: []]
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
        - { name: variant, in: query, schema: { $ref: '#/components/schemas/MediaVariant' } }
      responses:
        '200':
          description: The file.
          content: { image/jpeg: {}, video/mp4: {} }
        '206':
          description: The bytes that the Range header names.
          content: { image/jpeg: {}, video/mp4: {} }
        '304': { description: The If-None-Match header holds the file's ETag. }
        '416': { description: The Range header names no byte of the file. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Jobs

  /companies/{company_id}/jobs:
    get:
      operationId: listCompanyJobs
      summary: List a company's open jobs, newest first
      parameters:
        - $ref: '#/components/parameters/CompanyID'
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobCardPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/jobs:
    get:
      operationId: listEmployerJobs
      summary: List the caller's jobs, open ones first, then drafts, then the rest
      parameters:
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/JobState' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployerJobPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}:
    parameters:
      - $ref: '#/components/parameters/JobID'
    get:
      operationId: getJob
      summary: Get a job
      description: Another user's draft gives 404, and another user's hidden job 410.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    put:
      operationId: saveJob
      summary: Create a draft under a client-generated id, or edit the job with that id
      description: A draft may be incomplete. Any other job must stay publishable.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobInput' } } }
      responses:
        '200':
          description: The stored job.
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    delete:
      operationId: deleteJob
      summary: Delete a draft
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/publish:
    post:
      operationId: publishJob
      summary: Open a draft for 30 days
      parameters:
        - $ref: '#/components/parameters/JobID'
      responses:
        '204': { description: The job is open. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/close:
    post:
      operationId: closeJob
      summary: Close an open job
      parameters:
        - $ref: '#/components/parameters/JobID'
      responses:
        '204': { description: The job is closed. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/reopen:
    post:
      operationId: reopenJob
      summary: Start a new 30-day period for a job that is closed or expires within 3 days
      parameters:
        - $ref: '#/components/parameters/JobID'
      responses:
        '204': { description: The job is open. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/views:
    post:
      operationId: recordJobView
      summary: Record that the caller opened the job's detail screen
      parameters:
        - $ref: '#/components/parameters/JobID'
      responses:
        '204': { description: The view is recorded. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Saved jobs

  /me/saved-jobs:
    get:
      operationId: listSavedJobs
      summary: List the caller's saved jobs, most recently saved first
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobCardPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/saved-jobs/{job_id}:
    parameters:
      - $ref: '#/components/parameters/JobID'
    put:
      operationId: addSavedJob
      summary: Save a job
      responses:
        '204': { description: The job is saved. }
        default: { $ref: '#/components/responses/ProblemResult' }
    delete:
      operationId: removeSavedJob
      summary: Remove a job from the saved list
      responses:
        '204': { description: The job is not saved. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Feed

  /feed:
    get:
      operationId: listFeed
      summary: List open jobs ranked for the caller
      description: The cursor fixes the ranking inputs, so `lat` and `lng` rank the first page only.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - name: trade_id
          in: query
          schema: { $ref: '#/components/schemas/TradeID' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,trade_id' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobCardPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Search and alerts

  /jobs:
    get:
      operationId: searchJobs
      summary: Search open jobs, newest first
      description: A job must match every given parameter, and any one value of an array.
      parameters:
        - name: query
          in: query
          description: Every word must occur in the title, company, city, area or description.
          schema: { type: string, maxLength: 100 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' }
        - name: trade_ids
          in: query
          schema: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/TradeID' } }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,unique,dive,trade_id' }
        - name: city_ids
          in: query
          schema: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/CityID' } }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,unique,dive,city_id' }
        - name: types
          in: query
          schema: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/JobType' } }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,unique,dive,validateFn=Valid' }
        - name: benefits
          in: query
          schema: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/Benefit' } }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,unique,dive,validateFn=Valid' }
        - name: min_pay
          in: query
          description: The lowest acceptable `pay_max`.
          schema: { $ref: '#/components/schemas/Pay' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,pay' }
        - name: radius_km
          in: query
          description: Requires `lat` and `lng`.
          schema: { $ref: '#/components/schemas/RadiusKm' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResultPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/alerts:
    get:
      operationId: listAlerts
      summary: List the caller's alerts, newest first
      responses:
        '200':
          description: The only page of alerts.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/alerts/{alert_id}:
    parameters:
      - { name: alert_id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: saveAlert
      summary: Create or replace an alert
      description: The client chooses the id. A user has at most 20 alerts.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertInput' } } }
      responses:
        '200':
          description: The stored alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    delete:
      operationId: deleteAlert
      summary: Delete an alert
      responses:
        '204': { description: The caller has no alert with this id. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Applications

  /jobs/{job_id}/applications:
    parameters:
      - $ref: '#/components/parameters/JobID'
    post:
      operationId: createApplication
      summary: Apply with a snapshot of the caller's CV
      description: A repeated application returns the stored one, also after the job has closed.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationInput' } } }
      responses:
        '200':
          description: The caller's application to this job.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/ProblemResult' }
    get:
      operationId: listJobApplications
      summary: List the applications to one of the caller's jobs, newest first
      parameters:
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of applications, and the job's count for each status.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApplicantPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/applications/stage:
    put:
      operationId: changeApplicationStages
      summary: Move several applications of one job to a stage, all or none
      parameters:
        - $ref: '#/components/parameters/JobID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BulkStageChange' } } }
      responses:
        '204': { description: Every application is at the stage. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/applications:
    get:
      operationId: listOwnApplications
      summary: List the applications that the caller sent, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of applications.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/applicants:
    get:
      operationId: listReceivedApplications
      summary: List the applications to all of the caller's jobs, newest first
      parameters:
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of applications.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/hiring-summary:
    get:
      operationId: getHiringSummary
      summary: Count the caller's open jobs and the applications that need attention
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/HiringSummary' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /applications/{application_id}:
    get:
      operationId: getApplication
      summary: Get an application that the caller sent or received
      parameters:
        - $ref: '#/components/parameters/ApplicationID'
      responses:
        '200':
          description: The application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /applications/{application_id}/stage:
    put:
      operationId: changeApplicationStage
      summary: Move a received application forward or to rejected
      parameters:
        - $ref: '#/components/parameters/ApplicationID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StageChange' } } }
      responses:
        '200':
          description: The updated application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /applications/{application_id}/views:
    post:
      operationId: recordApplicationView
      summary: Record that the employer opened the CV
      parameters:
        - $ref: '#/components/parameters/ApplicationID'
      responses:
        '204': { description: The first view is recorded. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /applications/{application_id}/withdraw:
    post:
      operationId: withdrawApplication
      summary: Withdraw an application that is neither hired nor rejected
      parameters:
        - $ref: '#/components/parameters/ApplicationID'
      responses:
        '200':
          description: The withdrawn application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Interviews

  /applications/{application_id}/interview:
    put:
      operationId: scheduleInterview
      summary: Invite an applicant to an interview, or reschedule it
      description: >-
        Moves the application to the interview stage and adds the invitation to the chat. It supersedes an earlier
        invitation, unless that one has the same time and location and is not declined.
      parameters:
        - $ref: '#/components/parameters/ApplicationID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InterviewInput' } } }
      responses:
        '200':
          description: The updated application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /interviews/{interview_id}/answer:
    put:
      operationId: answerInterview
      summary: Confirm or decline an invitation, until the interview starts
      parameters:
        - { name: interview_id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InterviewAnswerInput' } } }
      responses:
        '204': { description: The answer is stored. }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Chat

  /conversations:
    get:
      operationId: listConversations
      summary: List the inbox of one of the caller's roles, latest message first
      parameters:
        - name: role
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Role' }
          x-oapi-codegen-extra-tags: { validate: validateFn=Valid }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of conversations.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /conversations/{conversation_id}/messages:
    get:
      operationId: listMessages
      summary: List up to 50 consecutive messages, by default the newest
      parameters:
        - { name: conversation_id, in: path, required: true, schema: { type: string, format: uuid } }
        - name: before
          in: query
          description: Returns the messages that precede this sequence number.
          schema: { type: integer, minimum: 1, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,excluded_with=After,min=1,max=1000000000' }
        - name: after
          in: query
          description: Returns the messages that follow this sequence number.
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000' }
      responses:
        '200':
          description: The messages in ascending order.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /jobs/{job_id}/conversations/{seeker_id}:
    get:
      operationId: getConversation
      summary: Get a conversation that the caller is part of, or may start
      parameters:
        - $ref: '#/components/parameters/JobID'
        - { name: seeker_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The conversation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/unread-counts:
    get:
      operationId: getUnreadCounts
      summary: Count the conversations with unread messages in each of the caller's inboxes
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCounts' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  # Notifications

  /me/devices/{device_token}:
    put:
      operationId: registerDevice
      summary: Bind a device token to the caller's session, taking it from any other user
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      responses:
        '204': { description: The caller's notifications are queued for this device. }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/devices/{device_token}/pushes:
    get:
      operationId: listPushes
      summary: List the 100 oldest notifications that the device has not acknowledged
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      responses:
        '200':
          description: The notifications, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushList' } } }
        default: { $ref: '#/components/responses/ProblemResult' }

  /me/devices/{device_token}/acknowledgements:
    post:
      operationId: acknowledgePushes
      summary: Remove notifications from the device's queue
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushAcknowledgement' } } }
      responses:
        '204': { description: The notifications are removed. }
        default: { $ref: '#/components/responses/ProblemResult' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ApplicationID: { name: application_id, in: path, required: true, schema: { type: string, format: uuid } }
    CompanyID: { name: company_id, in: path, required: true, schema: { type: string, format: uuid } }
    DeviceToken: { name: device_token, in: path, required: true, schema: { type: string, format: uuid } }
    JobID: { name: job_id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string }
    Latitude:
      name: lat
      in: query
      description: The device position. Without it, distances start at the profile city's centre.
      schema: { type: number, format: double, minimum: -90, maximum: 90 }
      x-oapi-codegen-extra-tags: { validate: 'required_with=Lng,omitnil,min=-90,max=90' }
    Longitude:
      name: lng
      in: query
      schema: { type: number, format: double, minimum: -180, maximum: 180 }
      x-oapi-codegen-extra-tags: { validate: 'required_with=Lat,omitnil,min=-180,max=180' }
    StatusFilter:
      name: status
      in: query
      schema: { $ref: '#/components/schemas/ApplicationStatus' }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }

  responses:
    ProblemResult:
      description: The request failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    # Errors

    Problem:
      type: object
      required: [title, status, detail, code]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string, description: For developers. The app translates `code`. }
        code: { $ref: '#/components/schemas/ErrorCode' }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retry_after_seconds: { type: integer }

    FieldError:
      type: object
      required: [field, rule]
      properties:
        field: { type: string, example: 'experiences[0].title' }
        rule: { type: string, description: The constraint that the value violates., example: max=80 }

    ErrorCode:
      type: string
      enum:
        - account_suspended
        - alert_limit_reached
        - application_withdrawn
        - body_too_large
        - code_expired
        - code_incorrect
        - company_required
        - conversation_closed
        - cv_incomplete
        - file_damaged
        - file_empty
        - file_unsupported
        - id_conflict
        - internal_error
        - interview_in_past
        - interview_outdated
        - invalid_cursor
        - invalid_job_state
        - invalid_stage_change
        - job_closed
        - job_unavailable
        - malformed_request
        - method_not_allowed
        - not_found
        - open_job_limit_reached
        - open_jobs_exist
        - openings_filled
        - own_job
        - photo_too_large
        - rate_limited
        - service_unavailable
        - sign_in_locked
        - sms_unavailable
        - unauthenticated
        - upload_interrupted
        - user_blocked
        - validation_failed
        - video_too_large
        - video_too_long
        - video_unavailable

    # Reference data

    CityID: { type: integer, minimum: 1, description: An id in referencedata/cities.csv. }
    TradeID: { type: integer, minimum: 1, description: An id in referencedata/trades.csv. }

    # Sign-in

    PhoneNumber: { type: string, pattern: '^\+3556[0-9]{8}$', example: '+355692123456' }

    CodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          allOf: [$ref: '#/components/schemas/PhoneNumber']
          x-oapi-codegen-extra-tags: { validate: albanian_mobile }
        locale:
          description: The language of the SMS. The default is Albanian.
          allOf: [$ref: '#/components/schemas/Locale']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }

    CodeReceipt:
      type: object
      required: [resend_after_seconds]
      properties:
        resend_after_seconds: { type: integer }

    CodeVerification:
      type: object
      required: [phone, code]
      properties:
        phone:
          allOf: [$ref: '#/components/schemas/PhoneNumber']
          x-oapi-codegen-extra-tags: { validate: albanian_mobile }
        code: { type: string, pattern: '^[0-9]{6}$', x-oapi-codegen-extra-tags: { validate: 'len=6,number' } }
        locale:
          description: The language of a new account. The default is Albanian.
          allOf: [$ref: '#/components/schemas/Locale']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string, description: A bearer token that lasts 90 days. }
        user: { $ref: '#/components/schemas/User' }

    # Account

    Locale: { type: string, enum: [sq, en] }
    Role: { type: string, enum: [seeker, employer] }

    NotificationSettings:
      type: object
      required: [new_jobs, applications, messages]
      properties:
        new_jobs: { type: boolean }
        applications: { type: boolean }
        messages: { type: boolean }

    User:
      type: object
      required: [id, phone, roles, locale, notification_settings, created_at]
      properties:
        id: { type: string, format: uuid }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        roles:
          description: Empty until the user chooses a role.
          type: array
          items: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
        notification_settings: { $ref: '#/components/schemas/NotificationSettings' }
        created_at: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        roles:
          type: array
          minItems: 1
          uniqueItems: true
          items: { $ref: '#/components/schemas/Role' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,unique,dive,validateFn=Valid' }
        locale:
          allOf: [$ref: '#/components/schemas/Locale']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }
        notification_settings: { $ref: '#/components/schemas/NotificationSettings' }

    ExportRecord: { type: object, additionalProperties: true, description: The stored fields of one item. }
    ExportRecords: { type: array, items: { $ref: '#/components/schemas/ExportRecord' } }

    DataExport:
      description: What the user entered or did. It holds nothing that another user wrote in private.
      type: object
      required:
        - exported_at
        - user
        - jobs
        - applications
        - interviews
        - saved_jobs
        - interactions
        - alerts
        - messages
        - uploads
        - blocks
        - reports
      properties:
        exported_at: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        profile: { $ref: '#/components/schemas/SeekerProfile' }
        company: { $ref: '#/components/schemas/CompanyInput' }
        jobs: { $ref: '#/components/schemas/ExportRecords' }
        applications: { $ref: '#/components/schemas/ExportRecords' }
        interviews: { $ref: '#/components/schemas/ExportRecords' }
        saved_jobs: { $ref: '#/components/schemas/ExportRecords' }
        interactions: { $ref: '#/components/schemas/ExportRecords' }
        alerts: { $ref: '#/components/schemas/ExportRecords' }
        messages: { $ref: '#/components/schemas/ExportRecords' }
        uploads: { $ref: '#/components/schemas/ExportRecords' }
        blocks: { $ref: '#/components/schemas/ExportRecords' }
        reports: { $ref: '#/components/schemas/ExportRecords' }

    # Profiles and companies

    LanguageLevel: { type: string, enum: [basic, good, fluent] }
    LanguageCode: { type: string, enum: [sq, en, it, el, de, fr, es, tr, mk, sr, ru, pl, nl, pt, ar, zh] }

    Language:
      type: object
      required: [code, level]
      properties:
        code:
          allOf: [$ref: '#/components/schemas/LanguageCode']
          x-oapi-codegen-extra-tags: { validate: validateFn=Valid }
        level:
          allOf: [$ref: '#/components/schemas/LanguageLevel']
          x-oapi-codegen-extra-tags: { validate: validateFn=Valid }

    Experience:
      type: object
      required: [title, employer, start_month]
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { normalize: line, validate: 'required,max=80' }
        employer: { type: string, maxLength: 80, x-oapi-codegen-extra-tags: { normalize: line, validate: max=80 } }
        start_month: { type: string, format: date, description: Stored as the first day of the month. }
        end_month: { type: string, format: date, description: Absent for a current job. }

    SeekerProfile:
      type: object
      required: [full_name, city_id, experiences, skills, languages, desired_trades, desired_types]
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { normalize: line, validate: 'required,max=80' }
        birth_year:
          description: At most the current year minus 16.
          type: integer
          minimum: 1920
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1920' }
        city_id: { allOf: [$ref: '#/components/schemas/CityID'], x-oapi-codegen-extra-tags: { validate: city_id } }
        photo_key: { $ref: '#/components/schemas/MediaKey' }
        experiences:
          description: Returned with current jobs first, then by start month, latest first.
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Experience' }
          x-oapi-codegen-extra-tags: { validate: 'max=30,dive' }
        skills:
          type: array
          maxItems: 30
          items: { type: string, minLength: 1, maxLength: 40 }
          x-oapi-codegen-extra-tags: { normalize: line, validate: 'max=30,dive,required,max=40' }
        languages:
          description: At most one entry for each code.
          type: array
          items: { $ref: '#/components/schemas/Language' }
          x-oapi-codegen-extra-tags: { validate: 'unique=Code,dive' }
        desired_trades:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/TradeID' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,trade_id' }
        desired_types:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/JobType' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,validateFn=Valid' }
        min_pay_all: { allOf: [$ref: '#/components/schemas/Pay'], x-oapi-codegen-extra-tags: { validate: 'omitnil,pay' } }

    CompanyInput:
      type: object
      required: [name, trade_id, city_id, about]
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 80
          x-oapi-codegen-extra-tags: { normalize: line, validate: 'min=2,max=80' }
        trade_id: { allOf: [$ref: '#/components/schemas/TradeID'], x-oapi-codegen-extra-tags: { validate: trade_id } }
        city_id: { allOf: [$ref: '#/components/schemas/CityID'], x-oapi-codegen-extra-tags: { validate: city_id } }
        about: { type: string, maxLength: 2000, x-oapi-codegen-extra-tags: { validate: max=2000 } }
        logo_key: { $ref: '#/components/schemas/MediaKey' }
        cover_key: { $ref: '#/components/schemas/MediaKey' }

    ReplyStatistics:
      description: Over the last 90 days. Absent below 5 applications that are answered or older than 3 days.
      type: object
      required: [reply_rate]
      properties:
        reply_rate: { type: number, format: double, minimum: 0, maximum: 1 }
        median_reply_seconds: { type: integer, description: Absent when no application was answered. }

    Company:
      type: object
      required: [id, owner_id, name, trade_id, city_id, about, created_at, hired_count]
      properties:
        id: { type: string, format: uuid }
        owner_id: { type: string, format: uuid }
        name: { type: string }
        trade_id: { $ref: '#/components/schemas/TradeID' }
        city_id: { $ref: '#/components/schemas/CityID' }
        about: { type: string }
        logo_key: { $ref: '#/components/schemas/MediaKey' }
        cover_key: { $ref: '#/components/schemas/MediaKey' }
        created_at: { type: string, format: date-time }
        hired_count: { type: integer }
        reply_statistics: { $ref: '#/components/schemas/ReplyStatistics' }

    CompanySummary:
      type: object
      required: [id, name, replies_within_day]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        logo_key: { $ref: '#/components/schemas/MediaKey' }
        replies_within_day:
          description: The reply rate is at least 70% and the median reply time at most 24 hours.
          type: boolean

    # Media

    MediaKey: { type: string, description: The key of an uploaded photo or video. }
    MediaKind: { type: string, enum: [photo, video] }

    MediaVariant:
      description: |
        `full`, the default, is the photo at up to 1600 px or the video. `square` is a 256 px thumbnail
        of either. `card` is a photo's 864×360 thumbnail, and `poster` a video's frame at up to 960 px.
      type: string
      enum: [full, card, square, poster]

    MediaUpload:
      type: object
      required: [id, kind, file]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        file: { type: string, format: binary }

    Media:
      type: object
      required: [key, kind]
      properties:
        key: { $ref: '#/components/schemas/MediaKey' }
        kind: { $ref: '#/components/schemas/MediaKind' }
        duration_s: { type: integer, description: Present for a video. }

    # Jobs

    JobType: { type: string, enum: [full, part, seasonal] }
    JobState: { type: string, enum: [draft, open, closed, hidden] }
    CloseReason: { type: string, enum: [manual, filled, expired, over_limit] }
    Benefit: { type: string, enum: [accommodation, meals, transport, insurance] }
    MatchReason: { type: string, enum: [nearby, desired_trade] }
    Pay: { type: integer, minimum: 10000, maximum: 2000000 }

    JobInput:
      description: An absent trade or city is the company's, an absent type is full, and absent openings are 1.
      type: object
      required: [title, area, negotiable, description, requirements, benefits, media_keys]
      properties:
        title: { type: string, maxLength: 80, x-oapi-codegen-extra-tags: { normalize: line, validate: max=80 } }
        trade_id:
          allOf: [$ref: '#/components/schemas/TradeID']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,trade_id' }
        type:
          allOf: [$ref: '#/components/schemas/JobType']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }
        city_id:
          allOf: [$ref: '#/components/schemas/CityID']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,city_id' }
        area: { type: string, maxLength: 60, x-oapi-codegen-extra-tags: { normalize: line, validate: max=60 } }
        lat:
          description: With `lng`, a map point within 50 km of the city's centre.
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'required_with=Lng,omitnil,min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'required_with=Lat,omitnil,min=-180,max=180' }
        pay_min: { allOf: [$ref: '#/components/schemas/Pay'], x-oapi-codegen-extra-tags: { validate: 'omitnil,pay' } }
        pay_max: { allOf: [$ref: '#/components/schemas/Pay'], x-oapi-codegen-extra-tags: { validate: 'omitnil,pay' } }
        negotiable: { type: boolean }
        description: { type: string, maxLength: 5000, x-oapi-codegen-extra-tags: { validate: max=5000 } }
        requirements: { type: string, maxLength: 5000, x-oapi-codegen-extra-tags: { validate: max=5000 } }
        openings:
          type: integer
          minimum: 1
          maximum: 99
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=99' }
        benefits:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/Benefit' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,validateFn=Valid' }
        media_keys:
          description: The caller's uploads in display order, at most 8 photos and 1 video. The first photo is the cover.
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/MediaKey' }
          x-oapi-codegen-extra-tags: { validate: unique }

    JobCard:
      description: A job in a list. A hidden job has no title, area, pay or cover.
      type: object
      required: [id, title, trade_id, type, city_id, area, negotiable, benefits, state, company, is_saved]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        trade_id: { $ref: '#/components/schemas/TradeID' }
        type: { $ref: '#/components/schemas/JobType' }
        city_id: { $ref: '#/components/schemas/CityID' }
        area: { type: string }
        pay_min: { $ref: '#/components/schemas/Pay' }
        pay_max: { $ref: '#/components/schemas/Pay' }
        negotiable: { type: boolean }
        benefits: { type: array, items: { $ref: '#/components/schemas/Benefit' } }
        state: { $ref: '#/components/schemas/JobState' }
        published_at: { type: string, format: date-time }
        expires_at: { type: string, format: date-time }
        cover_key: { $ref: '#/components/schemas/MediaKey' }
        company: { $ref: '#/components/schemas/CompanySummary' }
        distance_km:
          description: Absent when the caller has no position, or both points are the same city centre.
          type: number
          format: double
        match_reason: { $ref: '#/components/schemas/MatchReason' }
        is_saved: { type: boolean }
        application: { $ref: '#/components/schemas/ApplicationReference' }

    JobCardPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobCard' } }
        next_cursor: { type: string, nullable: true }

    Job:
      allOf:
        - $ref: '#/components/schemas/JobCard'
        - type: object
          required: [employer_id, description, requirements, openings, media]
          properties:
            employer_id: { type: string, format: uuid }
            description: { type: string }
            requirements: { type: string }
            openings: { type: integer }
            lat: { type: number, format: double, description: Present when the employer set a map point. }
            lng: { type: number, format: double }
            media: { type: array, items: { $ref: '#/components/schemas/Media' } }
            close_reason: { $ref: '#/components/schemas/CloseReason' }
            hidden_reason: { $ref: '#/components/schemas/ReportReason' }

    EmployerJob:
      type: object
      required:
        - id
        - title
        - trade_id
        - city_id
        - state
        - openings
        - updated_at
        - is_expiring
        - applicant_count
        - new_applicant_count
        - hired_count
        - view_count
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        trade_id: { $ref: '#/components/schemas/TradeID' }
        city_id: { $ref: '#/components/schemas/CityID' }
        state: { $ref: '#/components/schemas/JobState' }
        close_reason: { $ref: '#/components/schemas/CloseReason' }
        hidden_reason: { $ref: '#/components/schemas/ReportReason' }
        cover_key: { $ref: '#/components/schemas/MediaKey' }
        openings: { type: integer }
        expires_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        is_expiring: { type: boolean, description: The job expires within 3 days and `reopenJob` renews it. }
        applicant_count: { type: integer, description: Excludes withdrawn applications. }
        new_applicant_count: { type: integer, description: Applications at the applied stage with an unopened CV. }
        hired_count: { type: integer }
        view_count: { type: integer, description: Distinct users who opened the job. }

    EmployerJobPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EmployerJob' } }
        next_cursor: { type: string, nullable: true }

    # Search and alerts

    RadiusKm: { type: integer, enum: [5, 10, 25, 50] }

    SearchResultPage:
      allOf:
        - $ref: '#/components/schemas/JobCardPage'
        - type: object
          required: [total_count, is_total_count_capped]
          properties:
            total_count: { type: integer, maximum: 1000 }
            is_total_count_capped: { type: boolean, description: More than `total_count` jobs match. }

    SearchFilter:
      description: The parameters of `searchJobs`.
      type: object
      required: [query, trade_ids, city_ids, types, benefits]
      properties:
        query: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { normalize: line, validate: max=100 } }
        trade_ids:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/TradeID' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,trade_id' }
        city_ids:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/CityID' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,city_id' }
        types:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/JobType' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,validateFn=Valid' }
        benefits:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/Benefit' }
          x-oapi-codegen-extra-tags: { validate: 'unique,dive,validateFn=Valid' }
        min_pay: { allOf: [$ref: '#/components/schemas/Pay'], x-oapi-codegen-extra-tags: { validate: 'omitnil,pay' } }
        radius_km:
          allOf: [$ref: '#/components/schemas/RadiusKm']
          x-oapi-codegen-extra-tags: { validate: 'omitnil,validateFn=Valid' }
        lat:
          description: With `lng`, the centre that `radius_km` requires. An alert without a radius does not store it.
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: { validate: 'required_with=Lng,omitnil,min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: { validate: 'required_with=Lat,omitnil,min=-180,max=180' }

    AlertInput:
      allOf:
        - $ref: '#/components/schemas/SearchFilter'
        - type: object
          properties:
            active: { type: boolean, description: An absent value is true. }

    Alert:
      allOf:
        - $ref: '#/components/schemas/SearchFilter'
        - type: object
          required: [id, active]
          properties:
            id: { type: string, format: uuid }
            active: { type: boolean }
            last_run_at: { type: string, format: date-time, description: The time of the last notification. }

    AlertPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        next_cursor: { type: string, nullable: true }

    # Applications

    Stage: { type: string, enum: [applied, shortlisted, interview, hired, rejected] }

    ApplicationStatus:
      description: The stage, or `withdrawn` after a withdrawal.
      type: string
      enum: [applied, shortlisted, interview, hired, rejected, withdrawn]

    ApplicationEventKind:
      type: string
      enum: [applied, viewed, shortlisted, interview, hired, rejected, withdrawn, job_closed]

    ApplicationEvent:
      type: object
      required: [kind, occurred_at]
      properties:
        kind: { $ref: '#/components/schemas/ApplicationEventKind' }
        occurred_at: { type: string, format: date-time }

    ApplicationReference:
      description: The caller's application to a job.
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }

    ApplicationInput:
      type: object
      required: [id, note]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        note: { type: string, maxLength: 500, x-oapi-codegen-extra-tags: { validate: max=500 } }

    CvSnapshot:
      description: The CV at the time of applying, without the seeker's job preferences.
      type: object
      required: [full_name, city_id, experiences, skills, languages]
      properties:
        full_name: { type: string }
        birth_year: { type: integer }
        city_id: { $ref: '#/components/schemas/CityID' }
        photo_key: { $ref: '#/components/schemas/MediaKey' }
        experiences: { type: array, items: { $ref: '#/components/schemas/Experience' } }
        skills: { type: array, items: { type: string } }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }

    Application:
      description: The employer gets no `cv_snapshot` or `note` after a withdrawal.
      type: object
      required: [id, job_id, job, seeker_id, note, stage, status, events, created_at, updated_at]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        job: { $ref: '#/components/schemas/JobCard' }
        seeker_id: { type: string, format: uuid }
        seeker_name: { type: string, description: Absent after the seeker deleted their account. }
        note: { type: string }
        stage: { $ref: '#/components/schemas/Stage' }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        cv_snapshot: { $ref: '#/components/schemas/CvSnapshot' }
        interview: { $ref: '#/components/schemas/Interview' }
        events: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/ApplicationEvent' } }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        viewed_at: { type: string, format: date-time }
        withdrawn_at: { type: string, format: date-time }

    ApplicationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        next_cursor: { type: string, nullable: true }

    StatusCounts:
      type: object
      required: [applied, shortlisted, interview, hired, rejected, withdrawn]
      properties:
        applied: { type: integer }
        shortlisted: { type: integer }
        interview: { type: integer }
        hired: { type: integer }
        rejected: { type: integer }
        withdrawn: { type: integer }

    ApplicantPage:
      allOf:
        - $ref: '#/components/schemas/ApplicationPage'
        - type: object
          required: [status_counts]
          properties:
            status_counts: { $ref: '#/components/schemas/StatusCounts' }

    StageChange:
      type: object
      required: [stage]
      properties:
        stage: { allOf: [$ref: '#/components/schemas/Stage'], x-oapi-codegen-extra-tags: { validate: validateFn=Valid } }

    BulkStageChange:
      type: object
      required: [application_ids, stage]
      properties:
        application_ids:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=100,unique' }
        stage: { allOf: [$ref: '#/components/schemas/Stage'], x-oapi-codegen-extra-tags: { validate: validateFn=Valid } }

    HiringSummary:
      type: object
      required: [applied_count, interview_count, open_job_count]
      properties:
        applied_count: { type: integer }
        interview_count: { type: integer }
        open_job_count: { type: integer }

    # Interviews

    InterviewStatus:
      description: >-
        Rescheduling makes an invitation `superseded`. Hiring, rejection, withdrawal and account deletion make it
        `cancelled`, unless the interview has started.
      type: string
      enum: [pending, confirmed, declined, superseded, cancelled]

    Interview:
      type: object
      required: [id, starts_at, location, status]
      properties:
        id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        location: { type: string, description: Empty if a moderator hid it or the employer deleted their account. }
        status: { $ref: '#/components/schemas/InterviewStatus' }

    InterviewInput:
      type: object
      required: [starts_at, location]
      properties:
        starts_at: { type: string, format: date-time, description: Within the next 365 days. }
        location:
          type: string
          minLength: 1
          maxLength: 120
          x-oapi-codegen-extra-tags: { normalize: line, validate: 'required,max=120' }

    InterviewAnswer: { type: string, enum: [confirmed, declined] }

    InterviewAnswerInput:
      type: object
      required: [answer]
      properties:
        answer:
          {
            allOf: [$ref: '#/components/schemas/InterviewAnswer'],
            x-oapi-codegen-extra-tags: { validate: validateFn=Valid },
          }

    InterviewEvent: { type: string, enum: [invited, rescheduled, confirmed, declined, reminder] }

    InterviewNotice:
      description: The subject of an `interview` notification.
      type: object
      required: [event, starts_at]
      properties:
        event: { $ref: '#/components/schemas/InterviewEvent' }
        starts_at: { type: string, format: date-time }

    # Chat

    MessageKind: { type: string, enum: [text, interview] }

    Message:
      type: object
      required: [id, conversation_id, sequence_number, sender_id, kind, body, is_hidden, sent_at]
      properties:
        id: { type: string, format: uuid }
        conversation_id: { type: string, format: uuid }
        sequence_number: { type: integer, description: Starts at 1 in each conversation and has no gaps. }
        sender_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string, description: Empty if the message is hidden. }
        interview: { $ref: '#/components/schemas/Interview' }
        is_hidden: { type: boolean, description: Whether a moderator hid the message. }
        sent_at: { type: string, format: date-time }
        read_at: { type: string, format: date-time }

    MessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }

    Counterpart:
      description: The other participant. An employer appears as their company.
      type: object
      required: [user_id, is_deleted]
      properties:
        user_id: { type: string, format: uuid }
        name: { type: string, description: Absent for a deleted account and for a seeker without a CV. }
        image_key: { $ref: '#/components/schemas/MediaKey' }
        is_deleted: { type: boolean }

    ConversationState:
      description: Only an open conversation accepts messages. `closed` is a moderator's decision.
      type: string
      enum: [open, closed, blocked_by_caller, blocked_by_counterpart, counterpart_deleted]

    Conversation:
      description: A conversation as one of its two participants sees it.
      type: object
      required: [id, job_id, seeker_id, role, counterpart, state, revision, unread_count, counterpart_read_sequence_number]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        job_title: { type: string, description: Absent while the job is hidden. }
        seeker_id: { type: string, format: uuid }
        application_id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        counterpart: { $ref: '#/components/schemas/Counterpart' }
        state: { $ref: '#/components/schemas/ConversationState' }
        revision:
          { type: integer, description: Increases when a stored message changes. Messages cached before are then outdated. }
        unread_count: { type: integer }
        counterpart_read_sequence_number: { type: integer, description: The caller's messages up to this number are read. }
        last_message: { $ref: '#/components/schemas/Message' }

    ConversationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        next_cursor: { type: string, nullable: true }

    UnreadCounts:
      type: object
      required: [seeker, employer]
      properties:
        seeker: { type: integer }
        employer: { type: integer }

    # Socket frames

    ClientFrame:
      description: A JSON text frame that a client sends on the WebSocket at `GET /ws`.
      oneOf:
        - $ref: '#/components/schemas/AuthenticateFrame'
        - $ref: '#/components/schemas/PingFrame'
        - $ref: '#/components/schemas/MessageSendFrame'
        - $ref: '#/components/schemas/MessageReadFrame'

    AuthenticateFrame:
      description: The first frame. The server answers `session:ready`, or closes the socket with code 4401.
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: ['session:authenticate'] }
        token: { type: string }

    PingFrame:
      description: The heartbeat. The server closes a socket that sends no frame for 75 seconds.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }

    MessageSendFrame:
      description: Answered by `message:ack` or `error`. Repeating an `id` returns the stored message.
      type: object
      required: [type, id, job_id, seeker_id, body]
      properties:
        type: { type: string, enum: ['message:send'] }
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        job_id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        seeker_id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        body: { type: string, minLength: 1, maxLength: 2000, x-oapi-codegen-extra-tags: { validate: 'required,max=2000' } }

    MessageReadFrame:
      description: Marks the counterpart's messages up to `sequence_number` as read.
      type: object
      required: [type, conversation_id, sequence_number]
      properties:
        type: { type: string, enum: ['message:read'] }
        conversation_id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        sequence_number:
          type: integer
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000000' }

    ServerEvent:
      description: A JSON text frame that the server sends on the WebSocket.
      oneOf:
        - $ref: '#/components/schemas/SignalEvent'
        - $ref: '#/components/schemas/MessageAckEvent'
        - $ref: '#/components/schemas/MessageNewEvent'
        - $ref: '#/components/schemas/ConversationEvent'
        - $ref: '#/components/schemas/RefreshEvent'
        - $ref: '#/components/schemas/ProblemEvent'

    SignalEvent:
      description: An event without data. After `push:queued` the device fetches its notifications.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: ['session:ready', pong, 'push:queued'] }

    MessageAckEvent:
      description: Confirms a `message:send` to the socket that sent it.
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: ['message:ack'] }
        message: { $ref: '#/components/schemas/Message' }

    MessageNewEvent:
      description: Reports a stored message to every socket of both participants.
      type: object
      required: [type, message, conversation]
      properties:
        type: { type: string, enum: ['message:new'] }
        message: { $ref: '#/components/schemas/Message' }
        conversation: { $ref: '#/components/schemas/Conversation' }

    ConversationEvent:
      description: Reports that a participant read messages, or that `state`, `revision` or the job's visibility changed.
      type: object
      required: [type, conversation]
      properties:
        type: { type: string, enum: ['message:read', 'conversation:updated'] }
        conversation: { $ref: '#/components/schemas/Conversation' }

    RefreshEvent:
      description: Reports that the data behind a notification kind changed, whatever the user's notification settings.
      type: object
      required: [type, kind]
      properties:
        type: { type: string, enum: [refresh] }
        kind: { $ref: '#/components/schemas/NotificationKind' }

    ProblemEvent:
      description: Reports a frame that failed. The socket stays open.
      type: object
      required: [type, problem]
      properties:
        type: { type: string, enum: [error] }
        problem: { $ref: '#/components/schemas/Problem' }
        message_id: { type: string, format: uuid, description: The `id` of the failed `message:send`. }

    # Notifications

    NotificationKind:
      type: string
      enum:
        - alert_match
        - interview
        - job_closed
        - job_expiring
        - message
        - new_applicant
        - stage_change

    NotificationPayload:
      description: What a notification is about. `kind` decides which other fields are present.
      type: object
      required: [kind, role]
      properties:
        kind: { $ref: '#/components/schemas/NotificationKind' }
        role: { $ref: '#/components/schemas/Role' }
        job_id: { type: string, format: uuid }
        job_title: { type: string }
        sender_name: { type: string, description: The name of the company or seeker that caused the notification. }
        application_id: { type: string, format: uuid }
        stage: { $ref: '#/components/schemas/Stage' }
        seeker_id: { type: string, format: uuid, description: 'With `job_id`, the conversation of a message.' }
        message_id: { type: string, format: uuid }
        message_preview: { type: string }
        interview: { $ref: '#/components/schemas/InterviewNotice' }
        alert_id: { type: string, format: uuid }
        count: { type: integer, description: 'New applicants, or jobs in an alert firing. One job comes with `job_id`.' }

    Push:
      description: A notification with its text in the recipient's locale.
      type: object
      required: [id, title, body, payload, created_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        payload: { $ref: '#/components/schemas/NotificationPayload' }
        created_at: { type: string, format: date-time }

    PushList:
      type: object
      required: [items, has_more]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Push' } }
        has_more: { type: boolean, description: Whether more follow once these are acknowledged. }

    PushAcknowledgement:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: max=100 }

    # Safety

    ReportReason:
      type: string
      enum: [scam, asks_for_money, discrimination, harassment, wrong_pay, already_filled, other]

    ReportTargetKind: { type: string, enum: [job, message] }

    ReportInput:
      type: object
      required: [id, target_kind, target_id, reason]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        target_kind:
          allOf: [$ref: '#/components/schemas/ReportTargetKind']
          x-oapi-codegen-extra-tags: { validate: validateFn=Valid }
        target_id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        reason:
          allOf: [$ref: '#/components/schemas/ReportReason']
          x-oapi-codegen-extra-tags: { validate: validateFn=Valid }
        note: { type: string, maxLength: 500, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' } }

    Block:
      type: object
      required: [user_id, name, role, created_at]
      properties:
        user_id: { type: string, format: uuid }
        name:
          description: The company's or seeker's name at the time of the block. Empty for a seeker without a CV.
          type: string
        role: { $ref: '#/components/schemas/Role' }
        created_at: { type: string, format: date-time }

    BlockPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        next_cursor: { type: string, nullable: true }

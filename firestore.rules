rules_version = '2';

// Whatever no `allow` statement grants is denied. That covers every client write to a practice's shared records, and
// all access to communityMembers, communityReports, signInCodes, media, uploadLeases, processedMessages and
// draftTombstones.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getMembershipPath(practiceId) {
      return /databases/$(database)/documents/memberships/$(practiceId + '_' + request.auth.uid);
    }

    function getMembership(practiceId) {
      return get(getMembershipPath(practiceId)).data;
    }

    // `error || true` evaluates to true, so each condition below establishes the membership first, with `&&`.
    function isMember(practiceId) {
      return isSignedIn() && exists(getMembershipPath(practiceId));
    }

    function hasAnyPermission(practiceId, permissions) {
      return isMember(practiceId) && getMembership(practiceId).permissions.hasAny(permissions);
    }

    function hasPermission(practiceId, permission) {
      return hasAnyPermission(practiceId, [permission]);
    }

    function hasPracticeWideScope(practiceId) {
      return getMembership(practiceId).role in ['owner', 'assistant'];
    }

    function canReadPatient(patient, permissions) {
      return hasAnyPermission(patient.practiceId, permissions)
        && (hasPracticeWideScope(patient.practiceId) || isUser(patient.assignedUserId));
    }

    function getPatient(patientId) {
      return get(/databases/$(database)/documents/patients/$(patientId)).data;
    }

    function canReadClinicalFile(patientId) {
      return isSignedIn() && canReadPatient(getPatient(patientId), ['clinical.view']);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    match /users/{userId} {
      function isValidNotificationSettings(settings) {
        return settings is map
          && settings.keys().hasOnly(['booking', 'message', 'form_completed'])
          && settings.values().hasOnly([true, false]);
      }

      function isValidProfileChange(user, changedFields) {
        return changedFields.hasOnly(['displayName', 'language', 'notificationSettings'])
          && (!('displayName' in changedFields) || isText(user.displayName, 1, 200))
          && (!('language' in changedFields) || user.language in [null, 'en', 'es', 'pt'])
          && (!('notificationSettings' in changedFields) || isValidNotificationSettings(user.notificationSettings));
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidProfileChange(request.resource.data, getChangedFields());

      match /devices/{token} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasExactFields(['registeredAt'])
          && request.resource.data.registeredAt == request.time;

        match /pushMessages/{messageId} {
          allow read, delete: if isUser(userId);
        }
      }

      match /noteTemplates/{templateId} {
        function isValidTemplate(template) {
          return hasExactFields(['name', 'reason', 'notes', 'assessment', 'planChanges'])
            && isText(template.name, 1, 200)
            && isText(template.reason, 0, 50000)
            && isText(template.notes, 0, 50000)
            && isText(template.assessment, 0, 50000)
            && isText(template.planChanges, 0, 50000);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidTemplate(request.resource.data);
      }
    }

    match /practices/{practiceId} {
      allow get: if isMember(practiceId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
      allow read: if isMember(resource.data.practiceId);
    }

    match /patients/{patientId} {
      allow read: if canReadPatient(
        resource.data,
        ['schedule.view', 'schedule.edit', 'clinical.view', 'clinical.edit', 'payments.view', 'chat']
      );
    }

    match /appointments/{appointmentId} {
      allow read: if hasPermission(resource.data.practiceId, 'schedule.view')
        && (hasPracticeWideScope(resource.data.practiceId) || isUser(resource.data.providerUserId));
    }

    match /medicalHistories/{patientId} {
      allow get: if canReadClinicalFile(patientId);
    }

    match /measurements/{measurementId} {
      allow read: if canReadClinicalFile(resource.data.patientId);
    }

    match /measurementSeries/{patientId} {
      allow get: if canReadClinicalFile(patientId);
    }

    match /tests/{testId} {
      allow read: if canReadClinicalFile(resource.data.patientId);
    }

    match /plans/{planId} {
      allow read: if canReadClinicalFile(resource.data.patientId);
    }

    match /formResponses/{responseId} {
      allow read: if canReadClinicalFile(resource.data.patientId);
    }

    match /consultations/{consultationId} {
      function isOwnDraft() {
        return resource.data.state == 'draft' && isUser(resource.data.authorId);
      }

      allow read: if resource.data.state == 'signed' && canReadClinicalFile(resource.data.patientId);
      // An author keeps access to a draft after the patient is reassigned, so scope is not checked.
      allow read: if isOwnDraft() && hasPermission(resource.data.practiceId, 'clinical.view');
      // A draft written by the computer version has no practiceId.
      allow read: if isOwnDraft() && hasPermission(getPatient(resource.data.patientId).practiceId, 'clinical.view');
      // The editor listens to `{visitId}_{authorId}` before the first save creates the document.
      allow get: if resource == null && isSignedIn() && consultationId.matches('.+_\\Q' + request.auth.uid + '\\E');
    }

    match /payments/{paymentId} {
      allow read: if hasPermission(resource.data.practiceId, 'payments.view');
    }

    match /conversations/{conversationId} {
      function isStaffOf(conversation) {
        return hasPermission(conversation.practiceId, 'chat') && request.auth.uid in conversation.staffIds;
      }

      allow read: if isStaffOf(resource.data);

      match /messages/{messageId} {
        function canAccessConversation() {
          return isSignedIn() && isStaffOf(get(/databases/$(database)/documents/conversations/$(conversationId)).data);
        }

        function isOwnUpload(fileKey) {
          let media = get(/databases/$(database)/documents/media/$(fileKey)).data;
          return isUser(media.uploaderId)
            && media.state == 'complete'
            && media.parentType == 'conversation'
            && media.parentId == conversationId;
        }

        function isValidContent(message) {
          return message.kind == 'text'
            ? isText(message.text, 1, 5000) && message.fileKey == null && message.fileName == null
            : message.kind in ['image', 'file']
              && isText(message.text, 0, 5000)
              && isText(message.fileName, 1, 200)
              && isOwnUpload(message.fileKey);
        }

        allow read: if canAccessConversation();
        allow create: if canAccessConversation()
          && hasExactFields(['senderId', 'kind', 'text', 'fileKey', 'fileName', 'createdAt'])
          && isUser(request.resource.data.senderId)
          && request.resource.data.createdAt == request.time
          && isValidContent(request.resource.data);
      }
    }

    match /notificationEvents/{eventId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && getChangedFields().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /communityThreads/{threadId} {
      function isCommunityMember() {
        return isSignedIn() && exists(/databases/$(database)/documents/communityMembers/$(request.auth.uid));
      }

      function isValidPost(post) {
        return isUser(post.authorId)
          && post.authorName == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.displayName
          && isText(post.body, 1, 5000)
          && post.createdAt == request.time;
      }

      allow read: if isCommunityMember();
      allow create: if isCommunityMember()
        && hasExactFields(['authorId', 'authorName', 'title', 'body', 'createdAt'])
        && isValidPost(request.resource.data)
        && isText(request.resource.data.title, 1, 200);
      allow delete: if isUser(resource.data.authorId);

      match /replies/{replyId} {
        allow read: if isCommunityMember();
        allow create: if isCommunityMember()
          && hasExactFields(['threadId', 'authorId', 'authorName', 'body', 'createdAt'])
          && isValidPost(request.resource.data)
          && request.resource.data.threadId == threadId
          && exists(/databases/$(database)/documents/communityThreads/$(threadId));
        allow delete: if isUser(resource.data.authorId);
      }
    }

    match /auditEvents/{eventId} {
      allow read: if isMember(resource.data.practiceId) && getMembership(resource.data.practiceId).role == 'owner';
    }
  }
}

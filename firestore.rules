rules_version = '2';

// A client writes only documents that it owns. Every collection is named: a
// wildcard under users/{userId} would override the server-only ones.
//
// An expression that raises an error denies the request. That is the effect of
// request.auth.uid when signed out, an absent field, or a method of another type.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // A suspended account reads its own records, and nothing about other members.
    function isSuspended() {
      return exists(/databases/$(database)/documents/suspensions/$(request.auth.uid));
    }

    // A suspended account can sign in, and a deleted one's ID token stays valid for up to an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !isSuspended() && !exists(/databases/$(database)/documents/accountDeletions/$(userId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isTimeOfDay(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isOptionalInstant(data, field) {
      return data.get(field, null) == null || data[field] is int;
    }

    function isMap(value, maxSize) {
      return value is map && value.size() <= maxSize;
    }

    function isWeekdayList(value) {
      return value.size() <= 7 && value.hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    function isOwnStoragePath(value) {
      return value.matches(request.auth.uid + '/[A-Za-z0-9]{1,64}[.][a-z0-9]{3}');
    }

    // Other members' devices render these fields.
    function isOwnAttachment(file) {
      return file.keys().hasOnly([
          'id', 'kind', 'storagePath', 'bytes', 'createdAt',
          'width', 'height', 'durationSec', 'posterPath', 'waveform'
        ])
        && isText(file.id, 1, 64)
        && file.kind in ['image', 'video', 'audio']
        && isOwnStoragePath(file.storagePath)
        && isOwnStoragePath(file.get('posterPath', file.storagePath))
        && file.bytes is int
        && file.createdAt is int
        && isIntegerBetween(file.get('durationSec', 0), 0, 300)
        && (file.kind == 'audio'
          ? file.waveform.join(',').matches('[0-9,]{0,1000}')
          : isIntegerBetween(file.width, 1, 10000) && isIntegerBetween(file.height, 1, 10000));
    }

    function getDisciplines() {
      return ['prayer', 'bible', 'journaling', 'serving', 'fasting', 'worship'];
    }

    // Pull cursors depend on updatedAt being the server's time.
    function hasSyncFields(data) {
      return data.updatedAt == request.time && isMap(data.versions, 5000);
    }

    function isSyncedRecord(data, fields) {
      return data.keys().hasOnly(fields.concat(['versions', 'updatedAt', 'deletedAt']))
        && hasSyncFields(data)
        && isOptionalInstant(data, 'deletedAt');
    }

    function getOwnMembershipPath(groupId) {
      return /databases/$(database)/documents/groups/$(groupId)/memberships/$(request.auth.uid);
    }

    function isGroupMember(groupId) {
      return exists(getOwnMembershipPath(groupId)) && !isSuspended();
    }

    function isGroupModerator(groupId) {
      return isGroupMember(groupId) && get(getOwnMembershipPath(groupId)).data.role in ['host', 'cohost'];
    }

    match /users/{userId} {
      // Only the server writes plan, planExpiresAt, limits, subscription, billingAccountToken,
      // assistantConsent, profile, isDeleted, isSuspended, blockedUserIds and hiddenUserIds.
      function getOwnerFields() {
        return [
          'versions', 'updatedAt', 'createdAt', 'consent', 'onboardedAt',
          'guidedPrayerCount', 'guidedPrayerMinutes',
          'displayName', 'avatarUrl', 'timeZone', 'isTimeZoneAutomatic', 'morningReminderTime',
          'notifiesMorning', 'notifiesHabits', 'notifiesReminders', 'showsPrayerText',
          'bibleTranslation', 'bibleApp',
          'isFindable', 'inboxReadAt', 'notifiesInbox',
          'appearance', 'hidesCompleted', 'hidesStreaks'
        ];
      }

      function isValidConsent(consent) {
        return consent.keys().hasOnly(['termsVersion', 'acceptedAt', 'isAge13OrOver', 'allowsFaithData'])
          && consent.termsVersion is int
          && consent.acceptedAt is int
          && consent.isAge13OrOver == true
          && consent.allowsFaithData == true;
      }

      function isValidUser(user) {
        return hasSyncFields(user)
          && isOptionalInstant(user, 'createdAt')
          && isOptionalInstant(user, 'onboardedAt')
          && (!('consent' in user) || isValidConsent(user.consent))
          && isIntegerBetween(user.get('guidedPrayerCount', 5), 1, 50)
          && isIntegerBetween(user.get('guidedPrayerMinutes', 0), 0, 60)
          && isText(user.get('displayName', ''), 0, 60)
          && (user.get('avatarUrl', null) == null || user.avatarUrl.matches(userId + '/[A-Za-z0-9]{1,64}[.]jpg'))
          && isText(user.get('timeZone', ''), 0, 64)
          && user.get('isTimeZoneAutomatic', true) is bool
          && isTimeOfDay(user.get('morningReminderTime', '07:00'))
          && user.get('notifiesMorning', true) is bool
          && user.get('notifiesHabits', true) is bool
          && user.get('notifiesReminders', true) is bool
          && user.get('isFindable', false) is bool
          && isOptionalInstant(user, 'inboxReadAt')
          && user.get('notifiesInbox', true) is bool
          && user.get('showsPrayerText', false) is bool
          && user.get('bibleTranslation', 'web') in ['web', 'kjv']
          && user.get('bibleApp', 'youVersion') in ['youVersion', 'oliveTree', 'bibleGateway']
          && user.get('appearance', 'system') in ['system', 'light', 'dark']
          && user.get('hidesCompleted', false) is bool
          && user.get('hidesStreaks', false) is bool;
      }

      allow get: if isUser(userId);
      allow create: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(getOwnerFields())
        && isValidUser(request.resource.data);
      allow update: if isActiveUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(getOwnerFields())
        && isValidUser(request.resource.data);

      match /assistantMessages/{messageId} {
        allow read: if isUser(userId);
      }

      match /assistantUsage/{usageId} {
        allow read: if isUser(userId);
      }

      match /groupMemberships/{groupId} {
        allow read: if isUser(userId);
      }

      match /prayerRequests/{requestId} {
        function isValidPrayerRequest(prayer) {
          return isSyncedRecord(prayer, [
              'addedById', 'requestedForName', 'title', 'details', 'osis', 'visibility',
              'audienceIds', 'status', 'answerNote', 'answeredAt', 'createdAt', 'updates'
            ])
            && prayer.addedById == userId
            && isText(prayer.requestedForName, 0, 60)
            && isText(prayer.title, 1, 120)
            && prayer.title.trim() != ''
            && isText(prayer.details, 0, 5000)
            && isText(prayer.osis, 0, 2000)
            && prayer.visibility in ['private', 'groups', 'friends']
            && prayer.audienceIds is list
            && prayer.audienceIds.size() <= 100
            && prayer.status in ['open', 'answered', 'archived']
            && isText(prayer.get('answerNote', ''), 0, 1000)
            && isOptionalInstant(prayer, 'answeredAt')
            && prayer.createdAt is int
            && isMap(prayer.get('updates', {}), 1000);
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidPrayerRequest(request.resource.data);
      }

      match /prayerCommits/{commitId} {
        function isValidPrayerCommit(commit) {
          return isSyncedRecord(commit, ['requestOwnerId', 'requestId', 'userId', 'lastPrayedAt', 'steppedBack'])
            && isText(commit.requestOwnerId, 1, 128)
            && isText(commit.requestId, 1, 64)
            && commitId == commit.requestOwnerId + '_' + commit.requestId
            && commit.userId == userId
            && commit.lastPrayedAt is int
            && commit.steppedBack is bool;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidPrayerCommit(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId) && !isSuspended();
      }

      match /sharedPrayers/{copyId} {
        allow read: if isUser(userId) && !isSuspended();
      }

      match /prayerSummaries/{requestId} {
        allow read: if isUser(userId) && !isSuspended();
      }

      match /activities/{activityId} {
        function isValidActivity(activity) {
          return activity.keys().hasOnly(['kind', 'title', 'text', 'discipline', 'dayCount', 'habitId', 'audienceIds'])
            && activityId.matches('[A-Za-z0-9-]{1,128}')
            && activity.kind in ['post', 'milestone', 'answer', 'habit']
            && isText(activity.title, activity.kind == 'post' ? 0 : 1, 120)
            && isText(activity.text, activity.kind == 'post' ? 1 : 0, 1000)
            && (activity.kind in ['milestone', 'habit']
              ? activity.discipline in getDisciplines().concat(['custom'])
              : activity.discipline == null)
            && (activity.kind == 'milestone' ? isIntegerBetween(activity.dayCount, 1, 36500) : activity.dayCount == null)
            && (activity.kind == 'habit' ? activity.habitId.matches('[A-Za-z0-9]{1,64}') : activity.habitId == null)
            && activity.audienceIds is list
            && activity.audienceIds.size() <= 100;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidActivity(request.resource.data);
      }

      match /feedItems/{copyId} {
        allow read: if isUser(userId) && !isSuspended();
      }

      match /habits/{habitId} {
        function isValidHabit(habit) {
          return isSyncedRecord(habit, [
              'name', 'discipline', 'lifeArea', 'schedule', 'days', 'targetPerDay', 'archived',
              'createdAt', 'startDate', 'scheduleHistory', 'targetHistory', 'pauseHistory',
              'reminderTime'
            ])
            && isText(habit.name, 1, 60)
            && habit.discipline in getDisciplines().concat(['custom'])
            && isText(habit.lifeArea, 1, 40)
            && habit.schedule in ['daily', 'weekdays', 'custom']
            && isWeekdayList(habit.days)
            && isIntegerBetween(habit.targetPerDay, 1, 10)
            && (habit.get('reminderTime', null) == null || isTimeOfDay(habit.reminderTime))
            && habit.archived is bool
            && habit.createdAt is int
            && isDate(habit.startDate)
            && isMap(habit.scheduleHistory, 1000)
            && isMap(habit.targetHistory, 1000)
            && isMap(habit.get('pauseHistory', {}), 1000);
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidHabit(request.resource.data);
      }

      match /habitLogs/{logId} {
        function isValidHabitLog(log) {
          return isSyncedRecord(log, ['habitId', 'date', 'count'])
            && isText(log.habitId, 1, 64)
            && isDate(log.date)
            && logId == log.habitId + '_' + log.date
            && isIntegerBetween(log.count, 0, 10);
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidHabitLog(request.resource.data);
      }

      match /challengeEnrollments/{enrollmentId} {
        function isValidEnrollment(enrollment) {
          return isSyncedRecord(enrollment, [
              'challengeId', 'attemptNumber', 'title', 'discipline', 'caution', 'tasks',
              'startDate', 'status', 'completionDates'
            ])
            && isText(enrollment.challengeId, 1, 128)
            && isIntegerBetween(enrollment.attemptNumber, 1, 10000)
            && enrollmentId == enrollment.challengeId + '_' + string(enrollment.attemptNumber)
            && isText(enrollment.title, 1, 120)
            && enrollment.discipline in getDisciplines()
            && isText(enrollment.caution, 0, 2000)
            && isIntegerBetween(enrollment.tasks.size(), 1, 100)
            && isText(enrollment.tasks.join(''), 1, 50000)
            && isDate(enrollment.startDate)
            && enrollment.status in ['active', 'completed', 'left']
            && isMap(enrollment.get('completionDates', {}), 100);
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidEnrollment(request.resource.data);
      }

      match /readMarkers/{conversationId} {
        function isValidReadMarker(marker) {
          return isSyncedRecord(marker, ['peerId', 'readAt', 'isMuted'])
            && (marker.peerId == null || isText(marker.peerId, 1, 128))
            && isOptionalInstant(marker, 'readAt')
            && marker.get('isMuted', false) is bool;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidReadMarker(request.resource.data);
      }

      match /reminders/{reminderId} {
        function isValidReminder(reminder) {
          return isSyncedRecord(reminder, [
              'title', 'dueAt', 'repeat', 'days', 'priority', 'linkType', 'linkId',
              'done', 'doneOn', 'doneThrough', 'snoozedUntil'
            ])
            && isText(reminder.title, 1, 120)
            && reminder.dueAt.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]')
            && reminder.repeat in ['once', 'daily', 'weekly', 'monthly']
            && isWeekdayList(reminder.days)
            && (reminder.repeat != 'weekly' || reminder.days.size() > 0)
            && reminder.priority in ['high', 'normal', 'low']
            && reminder.linkType in ['none', 'prayer', 'group']
            && (reminder.linkId == null || isText(reminder.linkId, 1, 200))
            && reminder.done is bool
            && (reminder.doneOn == null || isDate(reminder.doneOn))
            && (reminder.doneThrough == null || isDate(reminder.doneThrough))
            && isOptionalInstant(reminder, 'snoozedUntil');
        }

        // The member's own check-off and snooze of a group's reminder.
        function isValidGroupReminderState(state) {
          return isSyncedRecord(state, ['done', 'doneOn', 'doneThrough', 'snoozedUntil'])
            && state.get('done', false) is bool
            && (state.get('doneOn', null) == null || isDate(state.doneOn))
            && (state.get('doneThrough', null) == null || isDate(state.doneThrough))
            && isOptionalInstant(state, 'snoozedUntil');
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && (reminderId.matches('.*_.*')
          ? isValidGroupReminderState(request.resource.data)
          : isValidReminder(request.resource.data));
      }

      match /readingPlans/{planId} {
        function isValidReadingPlan(plan) {
          return isSyncedRecord(plan, [
              'name', 'kind', 'bookIds', 'weekdays', 'days', 'readDates', 'hidesCompleted', 'createdAt'
            ])
            && isText(plan.name, 1, 60)
            && plan.kind in ['wholeBible', 'newTestament', 'gospels', 'psalmsAndProverbs', 'oldAndNew', 'custom']
            && plan.bookIds is list
            && isIntegerBetween(plan.bookIds.size(), 1, 66)
            && isWeekdayList(plan.weekdays)
            && plan.weekdays.size() > 0
            && plan.days is list
            && isIntegerBetween(plan.days.size(), 1, 2200)
            && isMap(plan.get('readDates', {}), 4900)
            && plan.get('hidesCompleted', false) is bool
            && plan.createdAt is int;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidReadingPlan(request.resource.data);
      }

      match /highlights/{verseId} {
        function isValidHighlight(highlight) {
          return isSyncedRecord(highlight, ['color', 'highlightedAt'])
            && verseId.matches('[1-3]?[A-Za-z]{2,5}[.][1-9][0-9]{0,2}[.][1-9][0-9]{0,2}')
            && highlight.color in ['yellow', 'green', 'blue', 'rose']
            && highlight.highlightedAt is int;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidHighlight(request.resource.data);
      }

      // At three bytes per UTF-16 code unit, this leaves a document under 1 MiB.
      function isJournalBody(value) {
        return isText(value, 0, 300000);
      }

      match /journalEntries/{entryId} {
        function isValidJournalEntry(entry) {
          return isSyncedRecord(entry, [
              'date', 'title', 'bodyHtml', 'excerpt', 'lineage', 'promptId', 'promptText',
              'templateId', 'bookmarked', 'attachments', 'createdAt'
            ])
            && isDate(entry.date)
            && isText(entry.title, 0, 120)
            && isJournalBody(entry.bodyHtml)
            && isText(entry.excerpt, 0, 400)
            && isMap(entry.lineage, 1000)
            && (entry.promptId == null || isText(entry.promptId, 1, 64))
            && isText(entry.promptText, 0, 2000)
            && (entry.templateId == null || isText(entry.templateId, 1, 64))
            && entry.bookmarked is bool
            && isMap(entry.get('attachments', {}), 1000)
            && entry.createdAt is int;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidJournalEntry(request.resource.data);
      }

      match /journalRevisions/{revisionId} {
        function isValidJournalRevision(revision) {
          return isSyncedRecord(revision, ['recordId', 'bodyHtml', 'writtenAt'])
            && isText(revision.recordId, 1, 64)
            && isJournalBody(revision.bodyHtml)
            && revision.writtenAt is int;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidJournalRevision(request.resource.data);
      }

      match /snapshotResults/{resultId} {
        function isValidScores(scores) {
          return scores.keys().hasOnly(getDisciplines())
            && isIntegerBetween(scores.prayer, 0, 100)
            && isIntegerBetween(scores.bible, 0, 100)
            && isIntegerBetween(scores.journaling, 0, 100)
            && isIntegerBetween(scores.serving, 0, 100)
            && isIntegerBetween(scores.fasting, 0, 100)
            && isIntegerBetween(scores.worship, 0, 100);
        }

        function isValidSnapshotResult(result) {
          return isSyncedRecord(result, ['answers', 'scores', 'themeId', 'takenAt'])
            && result.answers.size() == 24
            && result.answers.hasOnly([1, 2, 3, 4, 5])
            && isValidScores(result.scores)
            && isText(result.themeId, 1, 64)
            && result.takenAt is int;
        }

        allow read: if isUser(userId);
        allow create, update: if isActiveUser(userId) && isValidSnapshotResult(request.resource.data);
      }
    }

    match /groups/{groupId} {
      allow get: if isGroupMember(groupId);
      // Members of a group list its subgroups, any of which they may join.
      allow list: if isGroupMember(resource.data.parentId);

      match /memberships/{userId} {
        allow read: if isGroupMember(groupId);
      }

      match /reminders/{reminderId} {
        allow read: if isGroupMember(groupId);
      }

      // Pinning and removal, an author's own included, go through the server.
      match /posts/{postId} {
        function isNewContent(id, fields) {
          let content = request.resource.data;
          return isGroupMember(groupId)
            && id.matches('[A-Za-z0-9]{1,64}')
            && content.keys().hasOnly(fields.concat(['authorId', 'createdAt', 'isEdited']))
            && isActiveUser(content.authorId)
            && content.createdAt == request.time
            && content.isEdited == false;
        }

        function isEditByAuthor(fields) {
          return isGroupMember(groupId)
            && isActiveUser(resource.data.authorId)
            && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['isEdited']))
            && request.resource.data.isEdited == true;
        }

        function getPostContentFields() {
          return ['title', 'body', 'url', 'osis', 'attachments'];
        }

        function isValidPost(post) {
          return post.kind in ['post', 'resource']
            && isText(post.title, 0, 120)
            && isText(post.body, 0, 5000)
            && isText(post.url, 0, 2048)
            && post.url.matches('(https?://.+)?')
            && isText(post.osis, 0, 2000)
            && post.attachments is list
            && post.attachments.size() <= 10
            && (post.kind == 'post' || post.title.trim() != '')
            && (post.attachments.size() > 0
              || (post.kind == 'post' ? post.body.trim() : post.url + post.osis) != '');
        }

        function hasParentPost() {
          return exists(/databases/$(database)/documents/groups/$(groupId)/posts/$(postId));
        }

        allow read: if isGroupMember(groupId);
        allow create: if isNewContent(postId, getPostContentFields().concat([
            'groupId', 'kind', 'pinned', 'commenterIds', 'reactorIds'
          ]))
          && request.resource.data.groupId == groupId
          && request.resource.data.pinned == false
          && request.resource.data.commenterIds == []
          && request.resource.data.reactorIds == []
          && isValidPost(request.resource.data);
        allow update: if isEditByAuthor(getPostContentFields()) && isValidPost(request.resource.data);

        match /comments/{commentId} {
          function isValidComment(comment) {
            return isText(comment.body, 1, 2000) && comment.body.trim() != '';
          }

          allow read: if isGroupMember(groupId);
          allow create: if isNewContent(commentId, ['body'])
            && isValidComment(request.resource.data)
            && hasParentPost();
          allow update: if isEditByAuthor(['body']) && isValidComment(request.resource.data);
        }

        match /reactions/{userId} {
          allow read: if isGroupMember(groupId);
          allow create, update: if isActiveUser(userId)
            && isGroupMember(groupId)
            && request.resource.data == {'userId': userId}
            && hasParentPost();
          allow delete: if isUser(userId) && isGroupMember(groupId);
        }
      }

      match /hostHandoffs/{handoffId} {
        allow read: if isGroupMember(groupId);
      }

      match /prayers/{copyId} {
        allow read: if isGroupMember(groupId);
      }

      match /bans/{userId} {
        allow read: if isGroupModerator(groupId);
      }
    }

    // A list cannot omit blocked people, so search goes through searchPeople.
    match /profiles/{userId} {
      function getHiddenUserIds() {
        return get(/databases/$(database)/documents/users/$(userId)).data.get('hiddenUserIds', []);
      }

      allow get: if !isSuspended() && (resource == null || !(request.auth.uid in getHiddenUserIds()));
    }

    match /friendships/{pairId} {
      allow read: if !isSuspended()
        && request.auth.uid in resource.data.userIds
        && resource.data.status in ['pending', 'accepted'];
    }

    // The server empties participantIds of a direct conversation on a block or an unfriending.
    match /conversations/{conversationId} {
      allow read: if !isSuspended() && request.auth.uid in resource.data.participantIds;

      match /messages/{messageId} {
        function isParticipant() {
          return !isSuspended()
            && request.auth.uid in get(/databases/$(database)/documents/conversations/$(conversationId)).data.participantIds;
        }

        function isValidMessage(message) {
          return message.keys().hasOnly(['authorId', 'text', 'attachment', 'replyToId', 'createdAt'])
            && messageId.matches('[A-Za-z0-9]{1,64}')
            && isActiveUser(message.authorId)
            && isText(message.text, 0, 4000)
            && (message.attachment == null ? message.text.trim() != '' : isOwnAttachment(message.attachment))
            && (message.replyToId == null || message.replyToId.matches('[A-Za-z0-9]{1,64}'))
            && message.createdAt == request.time;
        }

        allow read: if isParticipant();
        allow create: if isParticipant() && isValidMessage(request.resource.data);
      }
    }

    // saveMapPresence filters the names, and listNearbyPeople applies visibility and blocks.
    match /mapPresence/{userId} {
      allow get: if isUser(userId);
    }

    match /contentEdits/{editId} {
      allow read: if request.auth.token.get('editor', false) == true && !isSuspended();
    }

    // Content collections hold published items and tombstones only.
    match /themes/{themeId} {
      allow read: if isSignedIn();
    }

    match /devotionals/{devotionalId} {
      allow read: if isSignedIn();
    }

    match /challenges/{challengeId} {
      allow read: if isSignedIn();
    }

    match /libraryItems/{itemId} {
      allow read: if isSignedIn();
    }
  }
}

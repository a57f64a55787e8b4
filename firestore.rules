rules_version = '2';

// The shapes and limits here mirror domain/schemas.ts, domain/limits.ts and domain/usage.ts.
// A path without a match block, such as emailCodes or subscriptions, is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isVerifiedUser(uid) {
      return isUser(uid) && request.auth.token.get('email_verified', false) == true;
    }

    function getAccountPath(collection) {
      return /databases/$(database)/documents/$(collection)/$(request.auth.uid);
    }

    // The grace period lets a renewal be verified after time offline.
    function hasPremium() {
      let path = getAccountPath('entitlements');
      return exists(path)
        && get(path).data.plan == 'premium'
        && (get(path).data.expiresAt == null
          || request.time - duration.value(3, 'd') <= timestamp.value(get(path).data.expiresAt));
    }

    // Field shapes

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value is string
        && value.matches('^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    // Reading a missing field is an error that denies the request, so hasOnly is enough.
    function hasValidMetadata(record, id, contentKeys) {
      return record.keys().hasOnly(contentKeys.concat([
          'id', 'ownerId', 'createdAt', 'updatedAt', 'deleted', 'deletedAt', 'erased', 'sequence'
        ]))
        && record.id == id
        && isId(id)
        && record.createdAt is int
        && record.updatedAt is int
        && record.sequence is int
        && record.deleted is bool
        && record.erased is bool
        && (record.deleted ? record.deletedAt is int : record.deletedAt == null && !record.erased);
    }

    // Usage

    function getUsageBefore() {
      let path = getAccountPath('usage');
      return exists(path) ? get(path).data : {
        'sequence': 0, 'activeIdeaCount': 0, 'eventCount': 0, 'thoughtCount': 0, 'attachmentCount': 0
      };
    }

    function getCountChange(counter, oldCounter, newCounter) {
      return (counter == newCounter ? 1 : 0) - (counter == oldCounter ? 1 : 0);
    }

    function hasExactCounts(before, after, oldCounter, newCounter) {
      return after.activeIdeaCount - before.activeIdeaCount
          == getCountChange('activeIdeaCount', oldCounter, newCounter)
        && after.eventCount - before.eventCount
          == getCountChange('eventCount', oldCounter, newCounter)
        && after.thoughtCount - before.thoughtCount
          == getCountChange('thoughtCount', oldCounter, newCounter)
        && after.attachmentCount - before.attachmentCount
          == getCountChange('attachmentCount', oldCounter, newCounter);
    }

    // A limit applies only when the record enters a counted group.
    function isWithinLimit(after, oldCounter, newCounter) {
      let freeLimits = {
        'activeIdeaCount': 5, 'eventCount': 100, 'thoughtCount': 100, 'attachmentCount': 50
      };
      return newCounter == null
        || newCounter == oldCounter
        || after[newCounter] <= freeLimits[newCounter]
        || hasPremium();
    }

    // usage must name this record. Otherwise a batch of records would pass on one increment.
    function isCountedInUsage(collection, id, oldCounter, newCounter) {
      let before = getUsageBefore();
      let after = getAfter(getAccountPath('usage')).data;
      return after.lastCollection == collection
        && after.lastRecordId == id
        && after.sequence == before.sequence + 1
        && after.sequence == request.resource.data.sequence
        && hasExactCounts(before, after, oldCounter, newCounter)
        && isWithinLimit(after, oldCounter, newCounter);
    }

    // Records

    // A push reads the record before it knows whether the record exists.
    function canGetRecord() {
      return request.auth != null && (resource == null || isUser(resource.data.ownerId));
    }

    // oldCounter and newCounter: the usage counter that the record adds to before and after the
    // write, or null.
    function canWriteRecord(collection, id, oldCounter, newCounter) {
      return isVerifiedUser(request.resource.data.ownerId)
        && (resource == null
          || (isUser(resource.data.ownerId)
            && request.resource.data.updatedAt > resource.data.updatedAt))
        && !exists(getAccountPath('deletedAccounts'))
        && isCountedInUsage(collection, id, oldCounter, newCounter);
    }

    function isLive(document) {
      return document != null && !document.data.deleted;
    }

    match /categories/{id} {
      function isValidCategory(category) {
        return hasValidMetadata(category, id, ['name', 'color', 'mergedIntoId'])
          && isText(category.name, 40)
          && category.erased == (category.name == '')
          && category.color in [
            'green', 'blue', 'pink', 'purple', 'orange', 'teal', 'red', 'yellow', 'brown', 'gray'
          ]
          && isOptionalId(category.mergedIntoId);
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create, update: if isValidCategory(request.resource.data)
        && canWriteRecord('categories', id, null, null);
    }

    match /ideas/{id} {
      function isValidIdea(idea) {
        return hasValidMetadata(idea, id, [
            'title', 'note', 'categoryId', 'urgency', 'status', 'completedAt', 'importKey'
          ])
          && isText(idea.title, 120)
          && isText(idea.note, 10000)
          && isOptionalId(idea.categoryId)
          && idea.urgency in ['very_urgent', 'urgent', 'when_time', 'not_urgent']
          && idea.status in ['active', 'completed']
          && (idea.status == 'completed' ? idea.completedAt is int : idea.completedAt == null)
          && isOptionalText(idea.importKey, 255)
          && idea.erased == (idea.title == '')
          && (!idea.erased || (idea.note == '' && idea.importKey == null));
      }

      function getIdeaCounter(document) {
        return isLive(document) && document.data.status == 'active' ? 'activeIdeaCount' : null;
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create, update: if isValidIdea(request.resource.data)
        && canWriteRecord('ideas', id, getIdeaCounter(resource), getIdeaCounter(request.resource));
    }

    match /entries/{id} {
      function isValidEntry(entry) {
        return hasValidMetadata(entry, id, ['kind', 'ideaId', 'text', 'occurredAt', 'importKey'])
          && entry.kind in ['event', 'thought']
          && isOptionalId(entry.ideaId)
          && isText(entry.text, 10000)
          && entry.occurredAt is int
          && isOptionalText(entry.importKey, 255)
          && (!entry.erased || (entry.text == '' && entry.importKey == null));
      }

      function getEntryCounter(document) {
        let countersByKind = { 'event': 'eventCount', 'thought': 'thoughtCount' };
        return isLive(document) ? countersByKind[document.data.kind] : null;
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create, update: if isValidEntry(request.resource.data)
        && canWriteRecord(
          'entries', id, getEntryCounter(resource), getEntryCounter(request.resource)
        );
    }

    match /attachments/{id} {
      function isValidAttachment(file) {
        return hasValidMetadata(file, id, [
            'entryId', 'type', 'fileName', 'mime', 'sizeBytes', 'remoteKey', 'transcript',
            'durationMs', 'waveform'
          ])
          && isId(file.entryId)
          && file.type in ['image', 'pdf', 'word', 'excel', 'audio']
          && isText(file.fileName, 255)
          && isText(file.mime, 127)
          && file.sizeBytes is int
          && file.sizeBytes >= 0
          && file.sizeBytes <= 25 * 1024 * 1024
          && isOptionalText(file.remoteKey, 255)
          && isOptionalText(file.transcript, 10000)
          && (file.durationMs == null || (file.durationMs is int && file.durationMs >= 0))
          && isOptionalText(file.waveform, 64)
          && file.erased == (file.fileName == '')
          && (!file.erased
            || (file.remoteKey == null && file.transcript == null && file.waveform == null));
      }

      function getAttachmentCounter(document) {
        return isLive(document) ? 'attachmentCount' : null;
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create, update: if isValidAttachment(request.resource.data)
        && canWriteRecord(
          'attachments', id, getAttachmentCounter(resource), getAttachmentCounter(request.resource)
        );
    }

    // Account documents

    match /usage/{uid} {
      function isValidUsage(usage) {
        return usage.keys().hasOnly([
            'sequence', 'lastCollection', 'lastRecordId',
            'activeIdeaCount', 'eventCount', 'thoughtCount', 'attachmentCount'
          ])
          && usage.sequence is int
          && usage.sequence == (resource == null ? 0 : resource.data.sequence) + 1
          && usage.lastCollection in ['categories', 'ideas', 'entries', 'attachments']
          && isId(usage.lastRecordId);
      }

      // No stored record has the new sequence, so the named record is written in this commit,
      // and its own rule checks the counts.
      function namesWrittenRecord(usage) {
        let record = getAfter(
          /databases/$(database)/documents/$(usage.lastCollection)/$(usage.lastRecordId)
        ).data;
        return record.ownerId == uid && record.sequence == usage.sequence;
      }

      allow get: if isUser(uid);
      allow create, update: if isVerifiedUser(uid)
        && isValidUsage(request.resource.data)
        && namesWrittenRecord(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }

    // A device whose session has ended must still be able to learn that its account is deleted.
    match /deletedAccounts/{uid} {
      allow get: if true;
    }
  }
}

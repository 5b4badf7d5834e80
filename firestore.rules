// Made from firestore/*.rules by `npm run firestore:build`. Edit those, not this.
rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    // What every feature's rules are built from. Whatever no rule allows is denied.

    function docPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function signedIn() {
      return request.auth != null;
    }

    function isSelf(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function standing() {
      return get(docPath('accounts', request.auth.uid)).data;
    }

    // A token stays valid for up to an hour after its account is suspended or deleted.
    function isMember() {
      return signedIn() && standing().state == 'active';
    }

    function mayWrite() {
      return isMember() && (standing().pausedUntil == null || standing().pausedUntil <= request.time);
    }

    // Blocks work both ways.
    function blockedWith(uid) {
      return exists(docPath('blocks', request.auth.uid + '_' + uid)) || exists(docPath('blocks', uid + '_' + request.auth.uid));
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // An id made on a device. It has no underscore, so it can never take the place of a derived id.
    function isPlainId(id) {
      // Ids are used as keys of JavaScript objects, where these names are taken.
      return id is string && id.matches('[A-Za-z0-9]{1,64}')
        && !id.matches('constructor|hasOwnProperty|isPrototypeOf|propertyIsEnumerable|toLocaleString|toString|valueOf');
    }

    // A mark's id is `owner_target`, which tells whose it is even before it exists.
    function ownsMark(id) {
      return isSelf(id.split('_')[0]);
    }

    function isNewMark(id, ownerId, targetId) {
      return mayWrite() && isSelf(ownerId) && isPlainId(targetId) && id == ownerId + '_' + targetId
        && incoming().createdAt == request.time;
    }

    // Rules cannot count graphemes, so they hold the byte cap: MAX_BYTES_PER_CHAR for each.
    function fitsBytes(text, maxChars) {
      return text is string && text.toUtf8().size() <= maxChars * 36;
    }

    function isTopicList(topics) {
      return topics is list && topics.toSet().size() == topics.size() && topics.hasOnly([
        'politics', 'technology', 'sports', 'entertainment', 'business', 'science', 'weather', 'emergencies', 'community'
      ]);
    }

    function isOwnMediaKey(key, kind) {
      return key is string && key.matches('[^/]+/' + kind + '/[A-Za-z0-9]{1,64}') && isSelf(key.split('/')[0]);
    }

    function isProfileEdit() {
      return changesOnly(['displayName', 'bio', 'interests', 'photoKey', 'changedAt'])
        && fitsBytes(incoming().displayName, 50) && incoming().displayName.trim().size() > 0
        && fitsBytes(incoming().bio, 160)
        && isTopicList(incoming().interests) && incoming().interests.size() >= 3
        && (incoming().photoKey == null || isOwnMediaKey(incoming().photoKey, 'avatar'))
        && incoming().changedAt == request.time;
    }

    function isTown() {
      return hasExactly(['townId', 'city', 'region', 'country', 'lat', 'lng'])
        && incoming().townId is int && incoming().lat is number && incoming().lng is number
        && fitsBytes(incoming().city, 10) && fitsBytes(incoming().country, 10)
        && (incoming().region == null || fitsBytes(incoming().region, 10));
    }

    match /users/{uid} {
      allow get: if signedIn();
      // A profile that staff have hidden cannot be typed back in.
      allow update: if isSelf(uid) && mayWrite() && isProfileEdit() && !exists(docPath('hiddenProfiles', uid));

      // Rules cannot mask a field, so a person's town has a document of its own.
      match /private/town {
        allow get: if isSelf(uid);
        allow create, update: if isSelf(uid) && mayWrite() && isTown();
        allow delete: if isSelf(uid) && isMember();
      }
    }

    match /handles/{handle} {
      allow get: if signedIn();
    }

    match /accounts/{uid} {
      allow get: if isSelf(uid);
    }

    match /circles/{uid} {
      allow get: if isSelf(uid);
    }

    // Conversations and their members are the server's. So is withheldMessages, which no client can read.

    function chatOf(chatId) {
      return get(docPath('conversations', chatId)).data;
    }

    function isInChat(chat) {
      return isMember() && request.auth.uid in chat.memberIds;
    }

    function chatPeer(chat) {
      return chat.memberIds[0] == request.auth.uid ? chat.memberIds[1] : chat.memberIds[0];
    }

    function chatIsBlocked(chat) {
      return chat.type == 'direct' && blockedWith(chatPeer(chat));
    }

    function maySendTo(chat) {
      return mayWrite() && isInChat(chat) && !chatIsBlocked(chat)
        && (chat.type == 'group' || get(docPath('accounts', chatPeer(chat))).data.state != 'deleted');
    }

    function isMessageOf(kinds, required, optional) {
      let fields = ['conversationId', 'senderId', 'kind', 'status', 'createdAt'].concat(required);
      return incoming().kind in kinds && incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields.concat(optional));
    }

    function isMeasureUpTo(value, most) {
      return value is number && value > 0 && value <= most;
    }

    function hasValidMessageBody(m) {
      return (isMessageOf(['text'], ['text'], []) && fitsBytes(m.text, 4000) && m.text != '')
        || (isMessageOf(['chirpShare', 'reelShare'], ['sharedId'], [])
          && m.sharedId is string && m.sharedId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,128}'))
        || (isMessageOf(['image'], ['mediaKey', 'aspect'], [])
          && isOwnMediaKey(m.mediaKey, 'chat') && isMeasureUpTo(m.aspect, 10))
        || (isMessageOf(['video'], ['mediaKey', 'aspect', 'durationSec'], ['thumbKey'])
          && isOwnMediaKey(m.mediaKey, 'chat') && isOwnMediaKey(m.get('thumbKey', m.mediaKey), 'chat')
          && isMeasureUpTo(m.aspect, 10) && isMeasureUpTo(m.durationSec, 86400))
        || (isMessageOf(['voice'], ['mediaKey', 'durationSec', 'waveform'], [])
          && isOwnMediaKey(m.mediaKey, 'chat') && isMeasureUpTo(m.durationSec, 120)
          && m.waveform is string && m.waveform.matches('[0-9]{32}'));
    }

    match /conversations/{chatId} {
      allow read: if isInChat(resource.data);

      match /messages/{messageId} {
        allow read: if isInChat(chatOf(chatId)) && resource.data.createdAt >= chatOf(chatId).joinedAt[request.auth.uid];
        allow create: if maySendTo(chatOf(chatId)) && isPlainId(messageId) && isSelf(incoming().senderId)
          && incoming().conversationId == chatId && incoming().status == 'sent' && incoming().createdAt == request.time
          && hasValidMessageBody(incoming())
          // Its sender discarded it while this write was stalled.
          && !exists(docPath('withheldMessages', chatId + '_' + messageId));
      }

      match /receipts/{uid} {
        allow get: if isSelf(uid) && isInChat(chatOf(chatId));
        allow read: if isInChat(chatOf(chatId)) && !chatIsBlocked(chatOf(chatId));
        allow create, update: if isSelf(uid) && isInChat(chatOf(chatId)) && hasExactly(['deliveredTo', 'read'])
          && incoming().deliveredTo is timestamp && incoming().deliveredTo <= request.time
          && incoming().read is string && incoming().read.matches('([0-9]+-[0-9]+;){0,100}') && incoming().read.size() <= 3400;
      }

      match /typing/{uid} {
        allow read: if isInChat(chatOf(chatId)) && !chatIsBlocked(chatOf(chatId));
        allow create, update: if isSelf(uid) && maySendTo(chatOf(chatId)) && hasExactly(['at']) && incoming().at == request.time;
      }
    }

    match /chatMutes/{id} {
      allow get, delete: if ownsMark(id);
      allow list: if isSelf(resource.data.userId);
      allow create: if hasExactly(['userId', 'conversationId', 'createdAt']) && isSelf(incoming().userId)
        && id == incoming().userId + '_' + incoming().conversationId && incoming().createdAt == request.time
        && isInChat(chatOf(incoming().conversationId));
    }

    // withdrawnChirps, the server's copies of hidden and deleted Chirps, is closed to every client.

    // Whether the caller may like or repost something.
    function isOpenToMarks(target, shownStatus) {
      return target.status == shownStatus && !blockedWith(target.authorId);
    }

    match /chirps/{id} {
      // Whether the parent is still visible is left to the server, whose refusal can say so.
      function mayReplyTo(parentId) {
        return isPlainId(parentId) && !blockedWith(get(docPath('chirps', parentId)).data.authorId);
      }

      function isSubmission(chirp) {
        return isPlainId(id)
          && hasExactly(['authorId', 'text', 'topics', 'isReport', 'townId', 'replyToId', 'newsItemId', 'waitedMs', 'createdAt'])
          && isSelf(chirp.authorId) && mayWrite()
          && fitsBytes(chirp.text, 280) && chirp.text != ''
          && isTopicList(chirp.topics)
          && ((chirp.isReport == true && chirp.townId is int) || (chirp.isReport == false && chirp.townId == null))
          && (chirp.newsItemId == null || isPlainId(chirp.newsItemId))
          && chirp.waitedMs is int && chirp.waitedMs >= 0
          && chirp.createdAt == request.time
          && (chirp.replyToId == null || mayReplyTo(chirp.replyToId));
      }

      function isRepost(repost) {
        return hasExactly(['authorId', 'repostOfId', 'createdAt'])
          && isNewMark(id, repost.authorId, repost.repostOfId)
          && isOpenToMarks(get(docPath('chirps', repost.repostOfId)).data, 'visible');
      }

      // Only the server gives a status. Until it has, the document is its author's alone.
      allow read: if signedIn() && resource.data.status in ['visible', 'hidden', 'removed'];
      allow read: if isSelf(resource.data.authorId);
      allow get: if signedIn() && resource == null;

      allow create: if isSubmission(incoming()) || isRepost(incoming());

      // This undoes a repost. A Chirp is deleted by a function, which leaves a placeholder.
      allow delete: if isMember() && !isPlainId(id) && ownsMark(id);
    }

    match /likes/{id} {
      function isLike(like) {
        let collections = { 'chirp': 'chirps', 'reel': 'reels', 'comment': 'reelComments' };
        return hasExactly(['userId', 'targetType', 'targetId', 'createdAt'])
          && isNewMark(id, like.userId, like.targetId)
          && like.targetType in collections
          && isOpenToMarks(
            get(docPath(collections[like.targetType], like.targetId)).data,
            like.targetType == 'reel' ? 'ready' : 'visible'
          );
      }

      allow get: if ownsMark(id);
      allow list: if isSelf(resource.data.userId);
      allow create: if isLike(incoming());
      allow delete: if isMember() && ownsMark(id);
    }

    // A vote or follow is its owner's alone, to read as well as to write. The server keeps the totals, on the Chirp.

    match /reportVotes/{id} {
      function takesVotes(report) {
        return isOpenToMarks(report, 'visible') && report.isReport && !isSelf(report.authorId)
          && report.get('resolvedAt', null) == null
          && request.time < report.createdAt + duration.value(7, 'd');
      }

      allow get: if ownsMark(id);
      allow list: if isSelf(resource.data.userId);
      // An update changes the answer, and the id keeps it to one for each person and report.
      allow create, update: if hasExactly(['userId', 'chirpId', 'vote', 'createdAt'])
        && isNewMark(id, incoming().userId, incoming().chirpId)
        && incoming().vote in ['confirm', 'dispute']
        && takesVotes(get(docPath('chirps', incoming().chirpId)).data);
      allow delete: if isMember() && ownsMark(id);
    }

    match /eventFollows/{id} {
      allow get: if ownsMark(id);
      allow list: if isSelf(resource.data.userId);
      allow create: if hasExactly(['userId', 'clusterId', 'createdAt'])
        && isNewMark(id, incoming().userId, incoming().clusterId)
        && exists(docPath('clusters', incoming().clusterId));
      allow delete: if isMember() && ownsMark(id);
    }

    // Moving it voids its owner's writes that are still on their way. See lib/firebase/writeFence.ts.
    match /users/{uid}/private/fence {
      allow get: if isSelf(uid);
      // Not mayWrite: a person whose writes are paused can still block, mute and unlike.
      allow create, update: if isSelf(uid) && isMember() && hasExactly(['movedAt']) && incoming().movedAt == request.time;
    }

    // Local is served by a function, which drops blocked authors, so its index is closed to every client.

    match /localIndex/{id} {
      allow read, write: if false;
    }

    // No client reads a report, not even staff's: the console goes through functions, which check the role on every call.
    // Cases, the audit log, hidden profiles, suspended sign-ins and the staff list are closed to every client.

    match /reports/{id} {
      function isSoundReport() {
        return mayWrite() && isSelf(incoming().reporterId)
          && incoming().reason in ['spam', 'abuse', 'false_info', 'other']
          && fitsBytes(incoming().note, 500)
          && incoming().createdAt == request.time;
      }

      allow create: if isSoundReport()
        && hasExactly(['reporterId', 'targetType', 'targetId', 'reason', 'note', 'createdAt'])
        && incoming().targetType in ['chirp', 'user', 'message', 'story', 'reel', 'comment']
        && incoming().targetId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,249}')
        && id == request.auth.uid + '_' + incoming().targetType + '_' + incoming().targetId;
      allow update: if isSoundReport() && changesOnly(['reason', 'note', 'createdAt']);
    }

    // The number is MAX_MUTE_BYTES.
    function isOwnMute(id) {
      return hasExactly(['userId', 'kind', 'value', 'until']) && isSelf(incoming().userId)
        && ownsMark(id) && id.split('_').size() == 2 && isPlainId(id.split('_')[1])
        && incoming().kind in ['word', 'hashtag', 'person', 'source']
        && incoming().value is string && incoming().value.size() > 0 && incoming().value.toUtf8().size() <= 300
        && (incoming().kind != 'person' || isPlainId(incoming().value))
        && (incoming().until == null || incoming().until is timestamp);
    }

    // Nobody lists these: their owner has them all in their circle. A person whose writes are paused can still mute.
    match /mutes/{id} {
      allow get: if ownsMark(id);
      // The number is MAX_MUTES.
      allow create: if isMember() && isOwnMute(id) && ownCircle().get('mutes', {}).size() < 200;
      allow update: if isMember() && isOwnMute(id);
      allow delete: if isMember() && ownsMark(id);
    }

    // Only the news job writes these. Its own state, in newsDesk/sources and newsWindow, is closed to every client.

    match /newsItems/{id} {
      allow read: if signedIn();
    }

    match /clusters/{id} {
      allow read: if signedIn();
    }

    match /newsDesk/status {
      allow get: if signedIn();
    }

    // Push tokens, fan-outs and announcements are closed to every client.

    match /notifications/{id} {
      allow read: if isMember() && isSelf(resource.data.userId);
      allow update: if isMember() && isSelf(resource.data.userId) && changesOnly(['read']) && incoming().read == true;
    }

    match /notificationSettings/{uid} {
      allow get: if isSelf(uid);
      allow create, update: if isMember() && isSelf(uid)
        && incoming().keys().hasOnly(['breaking', 'coverage', 'correction', 'message', 'reply', 'mention', 'like', 'repost', 'follow'])
        && incoming().values().hasOnly([true, false]);
    }

    function ownCircle() {
      return get(docPath('circles', request.auth.uid)).data;
    }

    function isSomeoneElse(uid) {
      return !isSelf(uid) && get(docPath('users', uid)).data.deleted == false;
    }

    // Nobody lists either of these. Functions serve the lists, without the people whom the viewer may not see.

    match /follows/{id} {
      allow get: if ownsMark(id);
      // The number is MAX_FOLLOWING.
      allow create: if hasExactly(['followerId', 'followeeId', 'createdAt'])
        && isNewMark(id, incoming().followerId, incoming().followeeId)
        && isSomeoneElse(incoming().followeeId) && !blockedWith(incoming().followeeId)
        && ownCircle().following.size() < 5000;
      allow delete: if isMember() && ownsMark(id);
    }

    match /blocks/{id} {
      allow get: if ownsMark(id);
      // Not isNewMark: a person whose writes are paused can still protect themselves. The number is MAX_BLOCKED.
      allow create: if isMember() && hasExactly(['blockerId', 'blockedId', 'createdAt'])
        && isSelf(incoming().blockerId) && isPlainId(incoming().blockedId) && isSomeoneElse(incoming().blockedId)
        && id == incoming().blockerId + '_' + incoming().blockedId && incoming().createdAt == request.time
        && ownCircle().blocked.size() < 25000;
      allow delete: if isMember() && ownsMark(id);
    }

    // Reels are made and served by functions, so reels, reelCatalog and withheldReels are closed to every client.

    function isWatchable(reelId) {
      return isPlainId(reelId) && isOpenToMarks(get(docPath('reels', reelId)).data, 'ready');
    }

    match /reelComments/{id} {
      // Its author looks for it after a lost acknowledgement. Others get comments from a function.
      allow get: if isSelf(resource.data.authorId);
      allow create: if mayWrite() && isPlainId(id)
        && hasExactly(['reelId', 'authorId', 'text', 'createdAt'])
        && isSelf(incoming().authorId) && incoming().createdAt == request.time
        && fitsBytes(incoming().text, 300) && incoming().text.size() > 0
        && isWatchable(incoming().reelId)
        // Its author discarded it while this write was stalled.
        && !exists(docPath('withheldReels', 'reelComments_' + id));
    }

    match /saves/{id} {
      allow get: if ownsMark(id);
      allow create: if hasExactly(['userId', 'reelId', 'createdAt'])
        && isNewMark(id, incoming().userId, incoming().reelId) && isWatchable(incoming().reelId);
      allow delete: if isMember() && ownsMark(id);
    }

    // Only the trends job writes this. The search index, the hashtag counts and the trend counts are closed to every client.

    match /trends/current {
      allow get: if signedIn();
    }

    // Stories themselves are closed to every client. A listener's `request.time` stands still, so only a function can be
    // trusted to stop serving one on time.

    match /storyRings/{id} {
      allow read: if isMember() && isSelf(resource.data.viewerId);
    }

    match /storyViews/{id} {
      function storyOf(view) {
        return get(docPath('stories', view.storyId)).data;
      }

      function isOnShowToMe(story) {
        return story.status == 'visible' && story.expiresAt > request.time
          && exists(docPath('follows', request.auth.uid + '_' + story.authorId)) && !blockedWith(story.authorId);
      }

      allow get: if isMember() && ownsMark(id);
      allow list: if isMember() && (isSelf(resource.data.viewerId) || isSelf(storyOf(resource.data).authorId));
      allow create: if mayWrite() && hasExactly(['storyId', 'viewerId', 'viewedAt'])
        && isSelf(incoming().viewerId) && isPlainId(incoming().storyId)
        && id == incoming().viewerId + '_' + incoming().storyId
        && incoming().viewedAt == request.time && isOnShowToMe(storyOf(incoming()));
    }
  }
}

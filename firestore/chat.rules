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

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

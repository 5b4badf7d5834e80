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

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

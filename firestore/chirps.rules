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

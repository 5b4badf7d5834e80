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

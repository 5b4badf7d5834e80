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

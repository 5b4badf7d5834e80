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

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

// Moving it voids its owner's writes that are still on their way. See lib/firebase/writeFence.ts.
match /users/{uid}/private/fence {
  allow get: if isSelf(uid);
  // Not mayWrite: a person whose writes are paused can still block, mute and unlike.
  allow create, update: if isSelf(uid) && isMember() && hasExactly(['movedAt']) && incoming().movedAt == request.time;
}

// No client reads a report, not even staff's: the console goes through functions, which check the role on every call.
// Cases, the audit log, hidden profiles, suspended sign-ins and the staff list are closed to every client.

match /reports/{id} {
  function isSoundReport() {
    return mayWrite() && isSelf(incoming().reporterId)
      && incoming().reason in ['spam', 'abuse', 'false_info', 'other']
      && fitsBytes(incoming().note, 500)
      && incoming().createdAt == request.time;
  }

  allow create: if isSoundReport()
    && hasExactly(['reporterId', 'targetType', 'targetId', 'reason', 'note', 'createdAt'])
    && incoming().targetType in ['chirp', 'user', 'message', 'story', 'reel', 'comment']
    && incoming().targetId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,249}')
    && id == request.auth.uid + '_' + incoming().targetType + '_' + incoming().targetId;
  allow update: if isSoundReport() && changesOnly(['reason', 'note', 'createdAt']);
}

match /users/{uid} {
  allow get: if signedIn();
}

match /accounts/{uid} {
  allow get: if isSelf(uid);
}

match /circles/{uid} {
  allow get: if isSelf(uid);
}

// Only the news job writes these. Its own state, in newsDesk/sources and newsWindow, is closed to every client.

match /newsItems/{id} {
  allow read: if signedIn();
}

match /clusters/{id} {
  allow read: if signedIn();
}

match /newsDesk/status {
  allow get: if signedIn();
}

// Only the trends job writes this. The search index, the hashtag counts and the trend counts are closed to every client.

match /trends/current {
  allow get: if signedIn();
}

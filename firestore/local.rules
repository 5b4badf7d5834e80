// Local is served by a function, which drops blocked authors, so its index is closed to every client.

match /localIndex/{id} {
  allow read, write: if false;
}

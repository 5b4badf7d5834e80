import { writeFirestoreFiles } from './support/firestoreFiles';

writeFirestoreFiles();

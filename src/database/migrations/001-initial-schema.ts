export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE subjects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    colorKey TEXT NOT NULL,
    iconKey TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    subjectId TEXT NOT NULL REFERENCES subjects (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX notesBySubject ON notes (subjectId)',

  `CREATE TABLE questions (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('short', 'choice')),
    correctCount INTEGER NOT NULL DEFAULT 0 CHECK (correctCount >= 0),
    wrongCount INTEGER NOT NULL DEFAULT 0 CHECK (wrongCount >= 0),
    lastStudiedAt INTEGER,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER,
    shortAnswer TEXT,
    imageUri TEXT NOT NULL,
    originalUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    maskUri TEXT,
    imageWidth INTEGER NOT NULL,
    imageHeight INTEGER NOT NULL,
    searchText TEXT,
    imageEdits TEXT NOT NULL
  )`,
  // Covers the counts and the list columns, so that no list reads the wide question rows.
  `CREATE INDEX questionsByNote ON questions (
    noteId, deletedAt, correctCount, lastStudiedAt, wrongCount, createdAt, id, thumbnailUri
  )`,
  'CREATE INDEX unrecognizedQuestions ON questions (createdAt) WHERE searchText IS NULL',

  // Derived from a question's searchText, answer and option labels; see searchRepository.
  `CREATE TABLE searchKeys (
    questionId TEXT PRIMARY KEY NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
    searchKey TEXT NOT NULL
  )`,

  `CREATE TABLE choiceOptions (
    id TEXT PRIMARY KEY NOT NULL,
    questionId TEXT NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    label TEXT NOT NULL,
    rect TEXT NOT NULL,
    isCorrect INTEGER NOT NULL,
    UNIQUE (questionId, "index")
  )`,

  // Attempts outlive their question and note, so questionId and noteId are not foreign keys.
  `CREATE TABLE attempts (
    id TEXT PRIMARY KEY NOT NULL,
    questionId TEXT NOT NULL,
    noteId TEXT NOT NULL,
    correct INTEGER NOT NULL,
    at INTEGER NOT NULL,
    day TEXT NOT NULL
  )`,
  'CREATE INDEX attemptsByQuestion ON attempts (questionId, at)',
  'CREATE INDEX attemptsByDay ON attempts (day, correct)',
  'CREATE INDEX attemptsByNote ON attempts (noteId, correct)',

  `CREATE TABLE undoEntries (
    id TEXT PRIMARY KEY NOT NULL,
    batchId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('reset', 'delete')),
    questionId TEXT NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
    previousCorrectCount INTEGER NOT NULL,
    previousWrongCount INTEGER NOT NULL,
    expiresAt INTEGER NOT NULL
  )`,
  'CREATE INDEX undoEntriesByQuestion ON undoEntries (questionId)',

  `CREATE TABLE reminderState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    enabled INTEGER NOT NULL DEFAULT 1,
    completionCount INTEGER NOT NULL DEFAULT 0 CHECK (completionCount BETWEEN 0 AND 5),
    isComplete INTEGER NOT NULL DEFAULT 0,
    completedDay TEXT,
    nextRepeatAt INTEGER,
    scheduledIds TEXT NOT NULL DEFAULT '[]',
    hasRequestedPermission INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO reminderState (id) VALUES (1)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appearance TEXT NOT NULL DEFAULT 'system',
    recognitionScript TEXT,
    noteSortOrder TEXT NOT NULL DEFAULT 'recent',
    lastCleanUpSettings TEXT,
    lastBackupAt INTEGER
  )`,
  'INSERT INTO settings (id) VALUES (1)',
];

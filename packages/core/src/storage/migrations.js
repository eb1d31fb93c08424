// The schema. Migration N upgrades `PRAGMA user_version` N - 1 to N. Never edit a released one.

export const MIGRATIONS = [
  `
  CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);

  CREATE TABLE roots (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('local', 'smb')),
    displayName TEXT NOT NULL,
    localUri TEXT,
    host TEXT,
    port INTEGER NOT NULL,
    share TEXT,
    basePath TEXT NOT NULL,
    username TEXT,
    passwordRef TEXT NOT NULL,
    hasPassword INTEGER NOT NULL,
    isGuest INTEGER NOT NULL,
    isAuthRejected INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    lastReachable INTEGER
  );

  CREATE TABLE folder_prefs (
    rootId TEXT NOT NULL REFERENCES roots ON DELETE CASCADE,
    path TEXT NOT NULL,
    viewMode TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    sortDir TEXT NOT NULL,
    PRIMARY KEY (rootId, path)
  ) WITHOUT ROWID;

  -- Cached data. All of it can be rebuilt from the root.

  -- One row per completely listed directory.
  CREATE TABLE directories (
    id TEXT PRIMARY KEY,
    rootId TEXT NOT NULL REFERENCES roots ON DELETE CASCADE,
    path TEXT NOT NULL,
    listedAt INTEGER NOT NULL,
    checksum TEXT NOT NULL,
    isHidden INTEGER NOT NULL, -- true if it or any ancestor is hidden
    entryCount INTEGER NOT NULL,
    visibleEntryCount INTEGER NOT NULL,
    onlySubdirectory TEXT, -- the name of its only entry, if that is a directory
    onlyVisibleSubdirectory TEXT,
    foldedPath TEXT NOT NULL, -- ends in a slash
    foldedFileNames TEXT NOT NULL -- joined by slashes, so that search can skip whole directories
  );
  CREATE INDEX directories_by_path ON directories (rootId, path);

  -- An item's id is directoryId || nameHash.
  CREATE TABLE items (
    directoryId TEXT NOT NULL REFERENCES directories ON DELETE CASCADE,
    nameHash TEXT NOT NULL,
    foldedName TEXT NOT NULL,
    name TEXT NOT NULL,
    isDir INTEGER NOT NULL,
    isHidden INTEGER NOT NULL,
    nameIndex INTEGER NOT NULL, -- the index in the directory's natural order
    size INTEGER NOT NULL,
    modifiedAt INTEGER NOT NULL,
    PRIMARY KEY (directoryId, nameHash)
  ) WITHOUT ROWID;

  CREATE TABLE crawls (
    rootId TEXT PRIMARY KEY REFERENCES roots ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    finishedAt INTEGER
  );

  CREATE TABLE audio_tags (
    itemId TEXT PRIMARY KEY,
    rootId TEXT NOT NULL,
    sourceModifiedAt INTEGER NOT NULL,
    title TEXT,
    artist TEXT,
    album TEXT,
    trackNo INTEGER,
    discNo INTEGER,
    durationMs INTEGER,
    hasArt INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- Durations measured by a decoder. They override the estimates in audio_tags.
  CREATE TABLE durations (
    itemId TEXT PRIMARY KEY,
    rootId TEXT NOT NULL,
    sourceModifiedAt INTEGER NOT NULL,
    durationMs INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE thumbnails (
    itemId TEXT PRIMARY KEY,
    rootId TEXT NOT NULL,
    sourceModifiedAt INTEGER NOT NULL,
    sourceSize INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byteCount INTEGER NOT NULL, -- 0 records that the source cannot be decoded
    usedAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX thumbnails_by_use ON thumbnails (usedAt, byteCount);

  -- User data. It references a snapshot of the item, so that no listing or crawl can delete it.

  CREATE TABLE item_snapshots (
    id TEXT PRIMARY KEY,
    rootId TEXT NOT NULL,
    parentPath TEXT NOT NULL,
    name TEXT NOT NULL,
    isDir INTEGER NOT NULL,
    size INTEGER NOT NULL,
    modifiedAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE favorites (
    itemId TEXT PRIMARY KEY REFERENCES item_snapshots,
    addedAt INTEGER NOT NULL
  );

  CREATE TABLE ratings (
    itemId TEXT PRIMARY KEY REFERENCES item_snapshots,
    stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5)
  );

  CREATE TABLE history (
    sequence INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL UNIQUE REFERENCES item_snapshots,
    openedAt INTEGER NOT NULL
  );

  CREATE TABLE resume_positions (
    itemId TEXT PRIMARY KEY REFERENCES item_snapshots,
    positionMs INTEGER,
    page INTEGER,
    pageCount INTEGER,
    savedAt INTEGER NOT NULL
  );

  CREATE TABLE pdf_layouts (
    itemId TEXT PRIMARY KEY REFERENCES item_snapshots,
    json TEXT NOT NULL
  );

  -- bytesDone is not stored: it is the length of the file.
  CREATE TABLE downloads (
    sequence INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL UNIQUE REFERENCES item_snapshots,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'paused', 'failed', 'done')),
    bytesTotal INTEGER NOT NULL,
    sourceModifiedAt INTEGER NOT NULL,
    error TEXT,
    errorCode TEXT
  );
  `,
]

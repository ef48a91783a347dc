const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  jsonDepth: 20,
  upload: { bytes: 25 * MEGABYTE, megapixels: 100, pages: 2000 },
  noteCharacters: 50_000,
  debtsInCase: 10_000,
  assetsInCase: 500,
  rowsInList: 50,
  searchCharacters: 200,
  pageSize: 50,
  largestPageSize: 200,
  recentCases: 10,
  reminderMinutes: 525_600,
  scheduledReminders: 64,
  taskOffsetDays: 3650,
  password: { shortest: 10, longest: 200 },
  wrongSecrets: { tries: 10, minutes: 15 },
  code: { tries: 5, minutes: 10, perAddressHourly: 5, perClientHourly: 200 },
  requestsPerMinute: 6000,
  sessionIdleDays: 30,
  idempotencyKey: { characters: 200, days: 90 },
};

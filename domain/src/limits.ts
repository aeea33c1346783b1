import { DAY_MS, MINUTE_MS } from './time';

const KB = 1024;
const MB = 1024 * KB;

export const limits = {
  titleLength: 120,
  nameLength: 80,
  notesLength: 4000,
  messageLength: 4000,

  bodyBytes: MB,
  inputDepth: 12,
  pageSize: 5000,
  defaultPageSize: 500,

  geometryVertices: 20_000,
  propCount: 200,
  propKeyLength: 100,
  typeFieldCount: 50,
  choiceCount: 100,
  sharedDepartments: 200,
  cachedObjects: 100_000,
  attachmentsPerObject: 100,
  fieldNotesOnPhone: 20,
  deletionUndoMs: 30 * DAY_MS,

  hazardRadiusM: 50_000,
  minAlertRadiusM: 100,
  maxAlertRadiusM: 10_000,
  followedTypes: 200,

  incidentObjects: 200,
  incidentParticipants: 1000,
  timelineEntriesOnPhone: 100,
  finishedWorkOnPhoneMs: 3 * DAY_MS,

  reportsPerHour: 10,
  photosPerReport: 4,
  appletsPerDepartment: 100,

  iconBytes: 256 * KB,
  attachmentBytes: 25 * MB,
  imagePixels: 100_000_000,
  importBytes: 50 * MB,
  importRecords: 250_000,
  readTimeMs: 2 * MINUTE_MS,

  minPollSec: 15,
  maxPollSec: 86_400,
  pollPages: 300,
  pollTimeMs: 2 * MINUTE_MS,
  feedRequestTimeMs: 20_000,
  connectorsPerDepartment: 100,
  readingRetentionMs: 7 * DAY_MS,

  signInCodeLifeMs: 10 * MINUTE_MS,
  signInCodeTries: 5,
  signInCodesPerAddress: 5,
  // A whole station signs in from one network address.
  signInCallsPerNetworkMinute: 600,
  callsPerSessionMinute: 60_000,
  joinTriesPerMinute: 10,
  iconUploadsPerMinute: 120,
  routesPerMinute: 600,
  sessionIdleMs: 30 * DAY_MS,
  joinCodeDays: 90,
  changeRetentionMs: 30 * DAY_MS,
} as const;

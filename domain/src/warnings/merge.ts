import {
  isRecent,
  QUIET_MS,
  stands,
  type ServerWarning,
  type Warning,
  type WarningReport,
} from './warning';

// Phone and server each apply the rule, and either may notice first. These make that one alert.

function isAfter(instant: string, other: string): boolean {
  return Date.parse(instant) > Date.parse(other);
}

function outranks(warning: WarningReport, other: WarningReport): boolean {
  return warning.level === 'zone' && other.level === 'range';
}

/** The acknowledgement of `warning`, if it came after `other` last sounded. */
function answerTo(other: WarningReport, { acknowledgedAt }: WarningReport): string | null {
  return acknowledgedAt && isAfter(acknowledgedAt, other.soundedAt) ? acknowledgedAt : null;
}

/** Whether the server's warning tells the user something that their phone has not. */
export function isNewsTo(mine: Warning | undefined, theirs: ServerWarning, now: number): boolean {
  const isOutdated = now - Date.parse(theirs.soundedAt) >= QUIET_MS;
  if (isOutdated || theirs.acknowledgedAt) return false;
  if (!mine) return true;
  if (!isAfter(theirs.soundedAt, mine.firedAt)) return false;
  return outranks(theirs, mine) || !stands(mine, Date.parse(theirs.firedAt));
}

/** The phone's warning once it knows the server's, which another phone may have acknowledged. */
export function withServerWarning(
  mine: Warning | undefined,
  theirs: ServerWarning,
  now: number,
): Warning | undefined {
  const { isDelivered: _isDelivered, ...warning } = theirs;
  if (isNewsTo(mine, theirs, now)) {
    const alert = mine && isRecent(mine, Date.parse(theirs.firedAt)) ? mine : theirs;
    return { ...warning, id: alert.id, firedAt: alert.firedAt };
  }
  if (!mine || mine.acknowledgedAt || outranks(mine, theirs)) return mine;
  return { ...mine, acknowledgedAt: answerTo(mine, theirs) };
}

/** Whether a report is of a later alert than the one that the server holds. */
export function supersedes(report: WarningReport, held: ServerWarning): boolean {
  return isAfter(report.firedAt, held.firedAt) && !isRecent(held, Date.parse(report.firedAt));
}

/** The server's warning after a report. One that says less than the server knows changes nothing. */
export function withReport(held: ServerWarning, report: WarningReport): ServerWarning {
  if (outranks(held, report) || !stands(report, Date.parse(held.firedAt))) return held;
  return {
    ...held,
    ...report,
    firedAt: held.firedAt,
    acknowledgedAt: report.acknowledgedAt ?? answerTo(report, held),
    isDelivered: true,
  };
}

/** `askable` can still show the system's prompt. Only the system's Settings undo `denied`. */
export type Permission = 'granted' | 'askable' | 'denied';

export function toPermission(answer: { granted: boolean; canAskAgain: boolean }): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}

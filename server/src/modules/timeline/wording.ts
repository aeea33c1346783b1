import type { TimelineKind } from '@muster/domain/incidents/timeline';
import type { Translated } from '@muster/domain/language';

export const columnNames: Translated<string[]> = {
  en: ['Done at (UTC)', 'Arrived at (UTC)', 'Who', 'Department', 'Event', 'Subject', 'Detail'],
  es: ['Hecho (UTC)', 'Recibido (UTC)', 'Quién', 'Departamento', 'Suceso', 'Asunto', 'Detalle'],
};

export const eventNames: Record<TimelineKind, Translated<string>> = {
  opened: { en: 'Incident opened', es: 'Incidente abierto' },
  renamed: { en: 'Incident renamed', es: 'Título cambiado' },
  severity_changed: { en: 'Severity changed', es: 'Gravedad cambiada' },
  moved: { en: 'Location changed', es: 'Ubicación cambiada' },
  activated: { en: 'Incident active', es: 'Incidente activo' },
  resolved: { en: 'Incident resolved', es: 'Incidente resuelto' },
  reopened: { en: 'Incident reopened', es: 'Incidente reabierto' },
  dismissed: { en: 'Incident dismissed', es: 'Incidente descartado' },
  closed: { en: 'Incident closed', es: 'Incidente cerrado' },
  department_added: { en: 'Department brought in', es: 'Departamento convocado' },
  department_removed: { en: 'Department withdrawn', es: 'Departamento retirado' },
  participant_added: { en: 'Person joined', es: 'Persona incorporada' },
  participant_removed: { en: 'Person left', es: 'Persona retirada' },
  commander_changed: { en: 'Commander changed', es: 'Cambio de mando' },
  object_linked: { en: 'Object linked', es: 'Objeto vinculado' },
  object_unlinked: { en: 'Object unlinked', es: 'Objeto desvinculado' },
  object_shared: { en: 'Object shared', es: 'Objeto compartido' },
  object_deleted: { en: 'Object removed from the map', es: 'Objeto retirado del mapa' },
  hazard_acknowledged: { en: 'Warning acknowledged', es: 'Aviso confirmado' },
  hazard_cleared: { en: 'Hazard cleared', es: 'Peligro finalizado' },
  task_created: { en: 'Task added', es: 'Tarea agregada' },
  task_edited: { en: 'Task edited', es: 'Tarea editada' },
  task_assigned: { en: 'Task assigned', es: 'Tarea asignada' },
  task_unassigned: { en: 'Task back with dispatch', es: 'Tarea devuelta a despacho' },
  task_started: { en: 'Task started', es: 'Tarea iniciada' },
  task_done: { en: 'Task done', es: 'Tarea terminada' },
  task_cancelled: { en: 'Task cancelled', es: 'Tarea cancelada' },
  roll_call_started: { en: 'Roll call', es: 'Pase de lista' },
  roll_call_ok: { en: 'Answered OK', es: 'Respondió que está bien' },
  roll_call_help: { en: 'Needs help', es: 'Necesita ayuda' },
  emergency_raised: { en: 'Emergency raised', es: 'Emergencia declarada' },
  emergency_cancelled: { en: 'Emergency cancelled', es: 'Emergencia cancelada' },
  note: { en: 'Note', es: 'Nota' },
};

/** For the kinds whose value is a code. */
export const valueNames: Partial<Record<TimelineKind, Record<string, Translated<string>>>> = {
  severity_changed: {
    1: { en: '1 (Critical)', es: '1 (Crítica)' },
    2: { en: '2 (High)', es: '2 (Alta)' },
    3: { en: '3 (Moderate)', es: '3 (Moderada)' },
    4: { en: '4 (Low)', es: '4 (Baja)' },
  },
  dismissed: {
    false_alarm: { en: 'False alarm', es: 'Falsa alarma' },
    duplicate: { en: 'Duplicate', es: 'Duplicado' },
  },
};

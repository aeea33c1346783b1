import type { Translated } from '@muster/domain/language';

export const taskHeadings = {
  assigned: { en: 'New task', es: 'Nueva tarea' },
  takenBack: { en: 'No longer your task', es: 'Esta tarea ya no es suya' },
  cancelled: { en: 'Task cancelled', es: 'Tarea cancelada' },
  returned: { en: 'A task needs a new assignee', es: 'Una tarea necesita otro encargado' },
} satisfies Record<string, Translated<string>>;

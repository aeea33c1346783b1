import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';
import type { StepKind } from '@muster/domain/reports/steps';

const STEPS: Record<StepKind, Translated<string>> = {
  received: { en: 'It was received.', es: 'Se recibió.' },
  verified: { en: 'Staff have verified it.', es: 'El personal lo verificó.' },
  made_hazard: {
    en: 'It is marked as a hazard, and people nearby are warned.',
    es: 'Se marcó como peligro y se avisa a quienes están cerca.',
  },
  cleared: { en: 'It is no longer a hazard.', es: 'Ya no es un peligro.' },
  responding: { en: 'Staff are working on it.', es: 'El personal lo está atendiendo.' },
  handed_over: { en: 'Another department has it now.', es: 'Ahora lo tiene otro departamento.' },
  fixed: { en: 'It is fixed. Thank you.', es: 'Está resuelto. Gracias.' },
  hidden: { en: 'It was closed and taken off the map.', es: 'Se cerró y se quitó del mapa.' },
  reopened: { en: 'It is open again.', es: 'Se volvió a abrir.' },
};

export function stepText(title: string, step: StepKind): Translated<AlertText> {
  return {
    en: { title: `Your report: ${title}`, body: STEPS[step].en },
    es: { title: `Su reporte: ${title}`, body: STEPS[step].es },
  };
}

export function arrivalText(title: string, notes: string): Translated<AlertText> {
  return {
    en: { title: `Resident report: ${title}`, body: notes || 'It waits for your department.' },
    es: { title: `Reporte de un residente: ${title}`, body: notes || 'Espera a su departamento.' },
  };
}

import type { Incident, Severity } from '@muster/domain/incidents/incident';
import type { Option } from '@/components/ui/option';
import { t } from '@/configs/translations';
import { joinParts } from '@/utils/joinParts';
import { newestFirst } from '@/utils/newestFirst';

export function severityLabel(severity: Severity): string {
  return t('incidents.severityPill', { severity, word: t(`incidents.severities.${severity}`) });
}

export function incidentOptions(incidents: readonly Incident[]): Option<string>[] {
  return newestFirst(incidents).map(({ id, title, number, state }) => ({
    value: id,
    label: title,
    detail: joinParts(number, t(`incidents.states.${state}`)),
  }));
}

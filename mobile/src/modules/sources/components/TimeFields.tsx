import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { LookupField } from './LookupField';
import type { MappingProps } from './RoleSelect';

const DATE_ORDERS = ['month_first', 'day_first'] as const;

/** "New York, America" */
function zoneName(zone: string): string {
  return zone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

/** Asks only what the feed's own times leave open. */
export function TimeFields({ preview, chosen, onChoose }: MappingProps): ReactElement {
  const { timeZone, dateOrder } = chosen;
  const need = preview.fault?.code;
  return (
    <>
      {(need === 'needs_date_order' || !!dateOrder) && (
        <Field label={t('imports.source.dateOrder')}>
          <Chips
            options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.source.${value}`) }))}
            chosen={dateOrder ? [dateOrder] : []}
            onPress={(order) => onChoose({ dateOrder: order })}
          />
        </Field>
      )}
      {(need === 'needs_time_zone' || !!timeZone) && (
        <LookupField
          label={t('imports.source.timeZone')}
          searchLabel={t('imports.source.searchZones')}
          path="/time-zones"
          toOption={(zone: string) => ({ value: zone, label: zoneName(zone) })}
          text={timeZone && zoneName(timeZone)}
          value={timeZone}
          onChange={(zone) => onChoose({ timeZone: zone })}
          onClear={() => onChoose({ timeZone: undefined })}
        />
      )}
    </>
  );
}

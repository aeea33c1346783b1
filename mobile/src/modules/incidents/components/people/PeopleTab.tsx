import type { Participant } from '@muster/domain/incidents/incident';
import { standingOf } from '@muster/domain/incidents/rollCall';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Banner } from '@/components/ui/Banner';
import { StarIcon, UsersThreeIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { joinParts } from '@/utils/joinParts';
import { useRollCall } from '../../hooks/useIncidentParts';
import { useMayRun } from '../../hooks/useIncidentRights';
import type { TabProps } from '../../tabs';
import { RollCallTally } from '../rollCall/RollCallTally';
import { StandingPill } from '../rollCall/StandingPill';
import { PersonMenu } from './PersonMenu';

export function PeopleTab({ incident, header }: TabProps): ReactElement {
  const { participants, commanderId } = incident;
  const nameOf = useDepartmentName();
  const rollCall = useRollCall(incident.id);
  const mayRun = useMayRun(incident);
  const [chosen, setChosen] = useState<Participant | null>(null);

  /** Those whom the commander must worry about come first. */
  function rankOf({ id }: Participant): number {
    const standing = rollCall && standingOf(rollCall, id);
    if (standing === 'help') return 0;
    if (standing === 'waiting') return 1;
    return id === commanderId ? 2 : 3;
  }

  function renderPerson(person: Participant): ReactElement {
    const standing = rollCall && standingOf(rollCall, person.id);
    return (
      <Row
        leading={<InitialsTile name={person.displayName} />}
        title={person.displayName}
        detail={joinParts(
          person.id === commanderId && t('incidents.people.commander'),
          nameOf(person.departmentId),
        )}
        trailing={standing && <StandingPill standing={standing} />}
        onPress={mayRun && person.id !== commanderId ? () => setChosen(person) : undefined}
      />
    );
  }

  return (
    <>
      <List
        items={[...participants].sort((a, b) => rankOf(a) - rankOf(b))}
        header={
          <>
            {header}
            {!commanderId && (
              <Banner
                shape="strip"
                tone="pending"
                icon={StarIcon}
                message={t('incidents.people.noCommander')}
              />
            )}
            {rollCall && (
              <RollCallTally rollCall={rollCall} isReadOnly={incident.state === 'closed'} />
            )}
          </>
        }
        empty={{ icon: UsersThreeIcon, title: t('incidents.people.none') }}
        renderItem={renderPerson}
      />
      {chosen && (
        <PersonMenu incidentId={incident.id} person={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}

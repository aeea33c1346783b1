import type { Visibility } from '@muster/domain/objects/mapObject';
import type { SharingChoice } from '@muster/domain/objects/visibility';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { DepartmentChips } from '@/components/ui/DepartmentChips';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName, usePartnerDepartments } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { VISIBILITY_ICONS } from '../visibilityIcons';

interface Props {
  value: SharingChoice;
  onChange: (value: SharingChoice) => void;
  error?: string;
  /** Shows the departments at once. Otherwise they unfold when a card is tapped. */
  unfolded?: boolean;
  /** For what residents never see, such as positions, so that public means all staff. */
  isForStaffOnly?: boolean;
}

/** Who may see something that the user's own department owns. */
export function VisibilityPicker(props: Props): ReactElement {
  const { value, onChange, error, unfolded, isForStaffOnly } = props;
  const { visibility, sharedWith } = value;
  const { departmentId } = useMe();
  const nameOf = useDepartmentName();
  const partnerIds = usePartnerDepartments().map(({ id }) => id);
  const [wasTapped, setTapped] = useState(false);
  // One that is no longer a partner stays listed, so that it can be taken off.
  const offeredIds = [...new Set([...partnerIds, ...sharedWith])];
  const hasPartners = offeredIds.length > 0;
  const isUnfolded = hasPartners && (unfolded || wasTapped || !!error);
  const chosenNames = visibility === 'shared' && sharedWith.map(nameOf).sort().join(', ');

  function card(choice: Visibility, detail: string, title?: string): ReactElement {
    return (
      <ChoiceCard
        icon={VISIBILITY_ICONS[choice]}
        title={title ?? t(`sharing.${choice}`)}
        detail={detail}
        checked={choice === visibility}
        disabled={choice === 'shared' && !hasPartners}
        onPress={() => {
          setTapped(true);
          onChange({ visibility: choice, sharedWith: choice === 'department' ? [] : sharedWith });
        }}
      />
    );
  }

  const departments = (
    <DepartmentChips
      offeredIds={offeredIds}
      chosenIds={sharedWith}
      onChange={(ids) => onChange({ visibility, sharedWith: ids })}
    />
  );

  return (
    <Field label={t('sharing.whoCanSee')} error={error}>
      <Group>
        {card('department', t('sharing.only', { department: nameOf(departmentId) }))}
        {card(
          'shared',
          chosenNames || t(hasPartners ? 'sharing.chooseDepartments' : 'sharing.noPartners'),
        )}
        {isUnfolded && visibility === 'shared' && departments}
        {isForStaffOnly
          ? card('public', t('sharing.allStaffDetail'), t('sharing.allStaff'))
          : card('public', t('sharing.everyone'))}
        {isUnfolded && visibility === 'public' && (
          <>
            <Text variant="detail" color="muted">
              {t(isForStaffOnly ? 'sharing.alsoSharedWith' : 'sharing.seeEverything')}
            </Text>
            {departments}
          </>
        )}
      </Group>
    </Field>
  );
}

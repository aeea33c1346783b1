import type { Sharing, SharingChoice } from '@muster/domain/objects/visibility';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { EyeIcon, EyeSlashIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { joinNames } from '@/utils/joinNames';

interface Props {
  before: Sharing;
  after: SharingChoice;
}

/** Says who will see the object, and who will lose it. */
export function SharingOutcome({ before, after }: Props): ReactElement {
  const nameOf = useDepartmentName();
  const owner = nameOf(before.ownerDeptId);
  const departments = [owner, ...after.sharedWith.map(nameOf).sort()].join(', ');

  function describeLoss(): string | null {
    if (after.visibility === 'public') return null;
    if (before.visibility === 'public') return t('sharing.losingPublic');
    const losers = before.sharedWith.filter((id) => !after.sharedWith.includes(id)).map(nameOf);
    return losers.length > 0
      ? t('sharing.losing', { departments: joinNames(losers.sort()) })
      : null;
  }

  const loss = describeLoss();
  return (
    <>
      <Banner
        tone="info"
        icon={EyeIcon}
        message={t(`sharing.outcome.${after.visibility}`, { owner, departments })}
      />
      {loss !== null && <Banner tone="pending" icon={EyeSlashIcon} message={loss} />}
    </>
  );
}

import type { Preview } from '@muster/domain/sources/preview';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { WarningCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';

const REASONS = ['tooOld', 'ended', 'lockedVideo'] as const;

/** What a feed holds that is sound, yet will not be shown. */
export function LeftOutNotes({ preview }: { preview: Preview }): ReactElement[] {
  return REASONS.filter((reason) => preview[`${reason}Count`] > 0).map((reason) => (
    <Banner
      key={reason}
      tone="pending"
      icon={WarningCircleIcon}
      message={t(`imports.source.${reason}`, { count: preview[`${reason}Count`] })}
    />
  ));
}

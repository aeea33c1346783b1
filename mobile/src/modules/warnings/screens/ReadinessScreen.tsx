import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { ClockCounterClockwiseIcon, SpeakerHighIcon } from '@/components/ui/icons';
import { Loading } from '@/components/ui/Placeholders';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useSetStored, useStored } from '@/hooks/useStored';
import { formatDuration, formatMoment } from '@/utils/formatTime';
import { CheckRow } from '../components/CheckRow';
import { ShiftSwitch } from '../components/ShiftSwitch';
import { useReadiness } from '../hooks/useReadiness';
import { trailStore, warningChoicesStore } from '../stores';

function Lapse(): ReactElement | null {
  const lapse = useStored(trailStore, (state) => state.lapse);
  const setTrail = useSetStored(trailStore);
  if (!lapse) return null;
  const { from, to } = lapse;
  return (
    <Banner
      tone="pending"
      icon={ClockCounterClockwiseIcon}
      message={t('warnings.readiness.lapse', {
        from: formatMoment(from),
        duration: formatDuration(to - from),
      })}
      action={{ label: t('warnings.readiness.seen'), onPress: () => setTrail({ lapse: null }) }}
    />
  );
}

function AloudSwitch(): ReactElement {
  const isAloud = useStored(warningChoicesStore, (state) => state.aloud);
  const choose = useSetStored(warningChoicesStore);
  return (
    <SwitchRow
      icon={SpeakerHighIcon}
      title={t('warnings.readiness.aloud')}
      detail={t('warnings.readiness.aloudDetail')}
      value={isAloud}
      onChange={(aloud) => choose({ aloud })}
    />
  );
}

export function ReadinessScreen(): ReactElement {
  const readiness = useReadiness();
  const title = t('warnings.readiness.title');
  if (!readiness) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }

  const { icon, tone, summary, checks, fix, now } = readiness;
  return (
    <Screen title={title} body="rows">
      <Group inset>
        <Banner icon={icon} tone={tone} message={t(`warnings.answer.${summary}`)} />
        <Lapse />
        <ShiftSwitch />
        <AloudSwitch />
      </Group>
      {checks.map((check) => (
        <CheckRow key={check.topic} check={check} fix={fix} now={now} />
      ))}
    </Screen>
  );
}

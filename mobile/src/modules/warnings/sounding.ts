import { aboutObject } from '@muster/domain/alerts/subject';
import { PRESENCE_MS } from '@muster/domain/warnings/move';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { currentLanguage, t } from '@/configs/translations';
import { keepLocalAlerts, notify, type ShownAlert } from '@/modules/alerts/localAlerts';
import type { Services } from '@/services/services';
import { preferencesStore } from '@/store/preferences';
import { formatWayTo } from '@/utils/formatDistance';
import { adviceFor, mostPressingFirst, saveWarnings, type HazardWarning } from './myWarnings';
import { warningChoicesStore } from './stores';
import { trail } from './trail';

// The warning on screen shows all of it.
const ADVICE_LENGTH = 300;

function alertOf(services: Services, { hazard, warning }: HazardWarning): ShownAlert {
  const advice = adviceFor(services, hazard);
  return {
    ...aboutObject(hazard),
    id: warning.id,
    kind: 'proximity',
    title: t(`warnings.alert.${warning.level}`, { title: hazard.title }),
    body: advice.length > ADVICE_LENGTH ? `${advice.slice(0, ADVICE_LENGTH)}…` : advice,
    urgent: true,
    createdAt: warning.firedAt,
    isRead: false,
  };
}

function whereItIs(services: Services, { hazard, warning }: HazardWarning): string {
  const fix = trail(services).latestWithin(PRESENCE_MS);
  if (!fix) return '';
  const { units } = services.stores.get(preferencesStore).getState();
  const way = formatWayTo(fix, hazard.geometry, units);
  return t(warning.isApproximate ? 'warnings.alert.approximateWay' : 'warnings.alert.way', { way });
}

/** A warning's sound is its notification's, so without notifications it is always read aloud. */
async function speak({ device, stores }: Services, words: string): Promise<void> {
  AccessibilityInfo.announceForAccessibility(words);
  const { aloud } = stores.get(warningChoicesStore).getState();
  if (aloud || (await device.notifications.checkPermission()) !== 'granted') {
    await device.speech.say(words, currentLanguage());
  }
}

/** Saves warnings and makes them heard. Several at once sound as one, led by the most pressing. */
export async function soundWarnings(services: Services, sounded: HazardWarning[]): Promise<void> {
  const [first, ...others] = mostPressingFirst(sounded, trail(services).latest);
  if (!first) return;
  const warnings = sounded.map(({ warning }) => warning);
  const alert = alertOf(services, first);
  saveWarnings(services, warnings);
  keepLocalAlerts(services, [alert, ...others.map((other) => alertOf(services, other))]);

  const more = others.length > 0 && t('warnings.alert.more', { count: others.length });
  const body = [whereItIs(services, first), more, alert.body].filter(Boolean).join(' ');
  await notify(services, { ...alert, body });
  void notificationAsync(NotificationFeedbackType.Error);
  await speak(services, `${alert.title}. ${body}`).catch(services.device.reportError);
}

import { audience } from '@muster/domain/sync/audience';
import { raiseAlert } from '../../src/modules/alerts/service';

/** Raises an alert for Engine 4, unless told otherwise. */
export function raise(world, { title = 'Road closed', ...changes } = {}) {
  const text = {
    en: { title, body: 'Use Cedar Street.' },
    es: { title: 'Calle cerrada', body: '' },
  };
  const to = [audience.user(world.engine4.id)];
  return world.server.context.db.transaction((tx) =>
    raiseAlert(tx, { kind: 'notice', to, text, ...changes }),
  );
}

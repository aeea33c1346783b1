import admin from './admin.json';
import agreements from './agreements.json';
import alerts from './alerts.json';
import applets from './applets.json';
import ar from './ar.json';
import attachments from './attachments.json';
import auth from './auth.json';
import boards from './boards.json';
import broadcast from './broadcast.json';
import calls from './calls.json';
import chat from './chat.json';
import connectors from './connectors.json';
import emergency from './emergency.json';
import imports from './imports.json';
import incidents from './incidents.json';
import map from './map.json';
import objectTypes from './objectTypes.json';
import objects from './objects.json';
import positions from './positions.json';
import publicAlerts from './publicAlerts.json';
import reports from './reports.json';
import route from './route.json';
import sensors from './sensors.json';
import settings from './settings.json';
import shared from './shared.json';
import sharing from './sharing.json';
import shell from './shell.json';
import sync from './sync.json';
import tasks from './tasks.json';
import video from './video.json';
import warnings from './warnings.json';

export const es = {
  ...shared,
  admin,
  agreements,
  alerts,
  applets,
  ar,
  attachments,
  auth,
  boards,
  broadcast,
  calls,
  chat,
  connectors,
  emergency,
  imports,
  incidents,
  map,
  objectTypes,
  objects,
  positions,
  publicAlerts,
  reports,
  route,
  sensors,
  settings,
  sharing,
  shell,
  sync,
  tasks,
  video,
  warnings,
};

import admin from './admin.json';
import agreements from './agreements.json';
import alerts from './alerts.json';
import attachments from './attachments.json';
import auth from './auth.json';
import boards from './boards.json';
import chat from './chat.json';
import connectors from './connectors.json';
import emergency from './emergency.json';
import imports from './imports.json';
import incidents from './incidents.json';
import map from './map.json';
import objectTypes from './objectTypes.json';
import objects from './objects.json';
import positions from './positions.json';
import route from './route.json';
import sensors from './sensors.json';
import settings from './settings.json';
import shared from './shared.json';
import sharing from './sharing.json';
import shell from './shell.json';
import sync from './sync.json';
import tasks from './tasks.json';
import warnings from './warnings.json';

export const en = {
  ...shared,
  admin,
  agreements,
  alerts,
  attachments,
  auth,
  boards,
  chat,
  connectors,
  emergency,
  imports,
  incidents,
  map,
  objectTypes,
  objects,
  positions,
  route,
  sensors,
  settings,
  sharing,
  shell,
  sync,
  tasks,
  warnings,
};

import '@expo/metro-runtime';
import './webGaps';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Muster } from '@/Muster';
import { createServices } from '@/services/services';
import { adoptGivenSession } from './givenSession';
import { previewDevice } from './previewDevice';

const services = createServices(previewDevice);

function Preview(): ReactElement {
  return <Muster services={services} />;
}

void adoptGivenSession(previewDevice).then(() => registerRootComponent(Preview));

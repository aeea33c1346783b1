import { memo, type ReactElement } from 'react';
import { DroppedPin } from './DroppedPin';
import { MyPosition } from './MyPosition';
import { ObjectsLayer } from './ObjectsLayer';

/** All that the home map draws. Each layer reads its own data, so that it alone redraws. */
export const HomeLayers = memo(function HomeLayers(): ReactElement {
  return (
    <>
      <ObjectsLayer />
      <DroppedPin />
      <MyPosition />
    </>
  );
});

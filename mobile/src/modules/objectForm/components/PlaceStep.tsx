import { sketchOf, type Sketch } from '@muster/domain/geometry/sketch';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { PolygonIcon, WarningCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { ShapeEditor } from '@/modules/map/components/ShapeEditor';

const NO_POINT: Sketch = { kind: 'point', corners: [] };

interface Props extends Omit<ComponentProps<typeof ShapeEditor>, 'value'> {
  value: Sketch | null;
  /** The object that is being edited, whose shape stands until something else is drawn. */
  original?: MapObject | null;
  error?: string;
}

/** The editor would lose a shape's holes and parts, so such a shape is only replaced, on purpose. */
function ComplexShape({
  object,
  onRedraw,
}: {
  object: MapObject;
  onRedraw: () => void;
}): ReactElement {
  const confirm = useConfirm();
  const drawn = useMemo(() => [object], [object]);

  async function redraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('objects.form.redrawTitle', { title: object.title }),
      message: t('objects.form.redrawMessage'),
      action: t('objects.form.redraw'),
    });
    if (isConfirmed) onRedraw();
  }

  return (
    <>
      <Banner
        shape="strip"
        tone="info"
        icon={PolygonIcon}
        message={t('objects.form.complexShape')}
        action={{ label: t('objects.form.redraw'), onPress: redraw }}
      />
      <MapCanvas fit={object.geometry}>
        <DrawnObjects id="original" objects={drawn} />
      </MapCanvas>
    </>
  );
}

export function PlaceStep({ value, original, error, ...editor }: Props): ReactElement {
  const sketch = useMemo(
    () => value ?? (original && sketchOf(original.geometry)),
    [value, original],
  );
  if (original && !sketch) {
    return <ComplexShape object={original} onRedraw={() => editor.onChange(NO_POINT)} />;
  }
  return (
    <>
      <ShapeEditor {...editor} value={sketch ?? NO_POINT} />
      {!!error && <Banner shape="strip" tone="danger" icon={WarningCircleIcon} message={error} />}
    </>
  );
}

import {
  builtInIconKeys,
  isBuiltInIcon,
  type BuiltInIconKey,
} from '@muster/domain/objectTypes/icons';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SquaresFourIcon, UploadSimpleIcon } from '@/components/ui/icons';
import type { Option } from '@/components/ui/option';
import { t } from '@/configs/translations';
import { TypeIcon } from '@/modules/map/components/TypeIcon';
import type { IconUpload } from '../hooks/useIconUpload';
import type { TypeControl } from '../hooks/useTypeForm';
import { Swatches } from './Swatches';

const COMMON: BuiltInIconKey[] = ['map-pin', 'drop', 'buildings', 'barricade', 'wrench', 'flag'];

/** One row of icons, which always includes the chosen one. */
function shortlistWith(chosen: string): string[] {
  return COMMON.some((key) => key === chosen) ? COMMON : [chosen, ...COMMON.slice(0, -1)];
}

function toOption(value: string): Option<string> {
  return {
    value,
    label: isBuiltInIcon(value) ? t(`objectTypes.icons.${value}`) : t('objectTypes.uploaded'),
  };
}

interface Props {
  control: TypeControl;
  upload: IconUpload;
}

export function IconPicker({ control, upload }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: 'iconKey' }).field;
  const color = useWatch({ control, name: 'color' });
  const [showsAll, setShowsAll] = useState(false);

  function choose(iconKey: string | undefined): void {
    setShowsAll(false);
    if (iconKey) onChange(iconKey);
  }

  function swatchesOf(keys: readonly string[]): ReactElement {
    return (
      <Swatches
        options={keys.map(toOption)}
        value={value}
        onChange={choose}
        renderFace={(iconKey) => <TypeIcon type={{ iconKey, color }} size={26} />}
      />
    );
  }

  return (
    <Field label={t('objectTypes.icon')} hint={t('objectTypes.uploadHint')} error={upload.error}>
      {swatchesOf(shortlistWith(value))}
      <View style={styles.buttons}>
        <Button
          grow
          variant="plain"
          icon={SquaresFourIcon}
          label={t('objectTypes.allIcons')}
          onPress={() => setShowsAll(true)}
        />
        <Button
          grow
          variant="plain"
          icon={UploadSimpleIcon}
          label={t('objectTypes.upload')}
          busy={upload.isBusy}
          onPress={async () => choose(await upload.start())}
        />
      </View>
      {showsAll && (
        <Drawer title={t('objectTypes.icon')} onClose={() => setShowsAll(false)}>
          {swatchesOf(builtInIconKeys)}
        </Drawer>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
});

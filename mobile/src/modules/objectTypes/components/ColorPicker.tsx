import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { radius, themed } from '@/styles/theme';
import type { TypeControl } from '../hooks/useTypeForm';
import { TYPE_COLORS, typeColorNames } from '../typeColors';
import { Swatches } from './Swatches';

export function ColorPicker({ control }: { control: TypeControl }): ReactElement {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'color' }).field;
  const options = typeColorNames.map((name) => ({
    value: TYPE_COLORS[name],
    label: t(`objectTypes.colors.${name}`),
  }));
  return (
    <Field label={t('objectTypes.color')}>
      <Swatches
        options={options}
        value={value.toUpperCase()}
        onChange={onChange}
        renderFace={(backgroundColor) => <View style={[styles.dot, { backgroundColor }]} />}
      />
    </Field>
  );
}

const useStyles = themed((colors) => ({
  dot: {
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.onColor,
    borderRadius: radius.round,
  },
}));

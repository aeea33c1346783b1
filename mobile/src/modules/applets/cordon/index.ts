import { WindIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { ToolbarApplet } from '../applet';
import { CordonScreen } from './CordonScreen';

export const cordon: ToolbarApplet = {
  key: 'cordon',
  placement: 'toolbar',
  icon: WindIcon,
  name: () => t('applets.cordon.name'),
  summary: () => t('applets.cordon.summary'),
  Screen: CordonScreen,
};

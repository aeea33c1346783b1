import { ListChecksIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { SheetApplet } from '../applet';
import { InspectionSection } from './InspectionSection';

export const inspection: SheetApplet = {
  key: 'inspection',
  placement: 'sheet',
  icon: ListChecksIcon,
  name: () => t('applets.inspection.name'),
  summary: () => t('applets.inspection.summary'),
  Section: InspectionSection,
};

import { useMemo } from 'react';
import type { BaseStyle } from '@/device/map/types';
import { useOrganization } from '@/hooks/useOrganization';
import { useStored } from '@/hooks/useStored';
import { useColors, useIsDark } from '@/styles/theme';
import { plainStyle, tileServiceStyle } from '../drawing/baseStyles';
import { baseMapStore, layersStore } from '../stores';

interface Base {
  style: BaseStyle;
  isDark: boolean;
}

/** The chosen base map, or a plain ground to draw on when it could not be loaded. */
export function useBaseStyle(): Base {
  const choice = useStored(layersStore, ({ baseMap }) => baseMap);
  const hasFailed = useStored(baseMapStore, (state) => state.hasFailed);
  const tileService = useOrganization()?.baseMap;
  const isDark = useIsDark();
  const ground = useColors().tile;

  return useMemo(() => {
    if (hasFailed) return { style: plainStyle(ground), isDark };
    if (choice === 'organization' && tileService) {
      return { style: tileServiceStyle(tileService, ground), isDark: false };
    }
    if (choice === 'organization' || choice === 'automatic') {
      return { style: isDark ? 'dark' : 'street', isDark };
    }
    return { style: choice, isDark: choice !== 'street' };
  }, [choice, hasFailed, tileService, isDark, ground]);
}

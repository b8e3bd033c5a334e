import { useEffect, useId } from 'react';
import type { StatusBarProps } from '../../../src/services/system';

const stylesInMountOrder = new Map<string, StatusBarProps['barStyle']>();

function applyNewestStyle() {
  document.documentElement.dataset.statusBar = [...stylesInMountOrder.values()].at(-1) ?? 'default';
}

/** Sets the color of the status bar that SystemBars draws. */
export function StatusBar({ barStyle }: StatusBarProps) {
  const id = useId();

  useEffect(() => {
    stylesInMountOrder.set(id, barStyle);
    applyNewestStyle();
  }, [barStyle, id]);

  useEffect(
    () => () => {
      stylesInMountOrder.delete(id);
      applyNewestStyle();
    },
    [id],
  );

  return null;
}

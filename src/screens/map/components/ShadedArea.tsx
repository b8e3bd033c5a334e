import { useMemo } from 'react';
import { buildAreaOutline, type SearchArea } from '../../../domain/searchArea';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles/ThemeProvider';

interface ShadedAreaProps {
  area: SearchArea;
}

export function ShadedArea({ area }: ShadedAreaProps) {
  const { MapPolygon } = useServices();
  const { colors } = useTheme();
  const vertices = useMemo(() => buildAreaOutline(area), [area]);
  return (
    <MapPolygon
      vertices={vertices}
      fillColor={colors.searchAreaFill}
      strokeColor={colors.accentFill}
      strokeWidth={2}
    />
  );
}

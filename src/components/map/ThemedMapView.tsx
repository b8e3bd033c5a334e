import { useServices } from '../../services/ServicesContext';
import type { MapViewProps } from '../../services/map';
import { useTheme } from '../../styles/ThemeProvider';

export function ThemedMapView(props: Omit<MapViewProps, 'palette'>) {
  const { MapView } = useServices();
  const { mapPalette } = useTheme();
  return <MapView {...props} palette={mapPalette} />;
}

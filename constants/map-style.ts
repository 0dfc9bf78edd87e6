import type { Colors } from '@/constants/theme';

export function getCircleStyle(colors: Colors) {
  return { fillColor: `${colors.accent}29`, strokeColor: colors.primary, strokeWidth: 1.5 };
}

/** The JSON style of Google Maps. Apple Maps has only its own light and dark styles. */
export function getGoogleMapStyle(colors: Colors) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapStreet }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}

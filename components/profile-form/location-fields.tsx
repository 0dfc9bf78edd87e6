import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DeviceLocationButton } from '@/components/location/device-location-button';
import { LocationFailureNotice } from '@/components/location/location-failure-notice';
import { CenterPin } from '@/components/location/map-pins';
import { NeighborhoodChoices } from '@/components/location/neighborhood-choices';
import { RadiusSlider } from '@/components/profile-form/radius-slider';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useDeviceLocation } from '@/hooks/location/use-device-location';
import { useNeighborhoodQuery } from '@/hooks/location/use-neighborhood';
import type { ProfileControl, ProfileForm } from '@/hooks/profile-form/use-profile-form';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapMarker, MapSurfaceHandle } from '@/services/device/MapSurface';
import { getDefaultMapArea } from '@/utils/location/default-map-area';

function createCenterMarker(center: Coordinates): MapMarker {
  return {
    ...center,
    id: 'center',
    accessibilityLabel: 'Center of your search',
    content: <CenterPin />,
  };
}

/** The point can be saved without its label, so a failed lookup shows no error. */
function NeighborhoodHeading({
  control,
  center,
}: {
  control: ProfileControl;
  center: Coordinates | null;
}) {
  const { data, isLoading } = useNeighborhoodQuery(center, { isApproximate: true });
  const {
    field: { value: chosenName, onChange },
  } = useController({ control, name: 'neighborhoodLabel' });
  const name = chosenName ?? data?.neighborhoodLabel;
  const label = name && `Near ${name}`;
  const unlabeledTitle = isLoading ? 'Finding the area…' : 'Spot picked';
  useAnnouncement(label);

  return (
    <>
      <Row gap="md">
        <IconTile icon="location" tone="accent" size={32} />
        <Text role="heading" variant="title3" style={layoutStyles.fill}>
          {center ? (label ?? unlabeledTitle) : 'Tap to pick a spot'}
        </Text>
      </Row>
      {data && name ? (
        <NeighborhoodChoices nearbyLabels={data.nearbyLabels} value={name} onChange={onChange} />
      ) : null}
    </>
  );
}

export function LocationFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, getSectionRef } = profileForm;
  const { MapSurface, playHaptic } = useAdapters();
  const { timeZone } = useClockSettings();
  const mapRef = useRef<MapSurfaceHandle>(null);
  const {
    field: { value: center, onChange: changeCenter },
    fieldState: { error },
  } = useController({ control: form.control, name: 'searchCenter' });
  const {
    field: { value: radiusKm, onChange: setRadiusKm },
  } = useController({ control: form.control, name: 'radiusKm' });
  const area = center ? { ...center, radiusKm } : undefined;

  function setCenter(point: Coordinates) {
    form.setValue('neighborhoodLabel', null, { shouldDirty: true });
    changeCenter(point);
  }

  const deviceLocation = useDeviceLocation((point) => {
    setCenter(point);
    mapRef.current?.showArea({ ...point, radiusKm: form.getValues('radiusKm') });
  });

  function pickPoint(point: Coordinates) {
    deviceLocation.resetLocation();
    playHaptic('selection');
    setCenter(point);
    // Later picks keep the user's zoom.
    if (center) mapRef.current?.showPoint(point);
    else mapRef.current?.showArea({ ...point, radiusKm });
  }

  function fitRadius(releasedRadiusKm: number) {
    if (center) mapRef.current?.showArea({ ...center, radiusKm: releasedRadiusKm });
  }

  // A center that another phone saved can arrive after the map has opened at the cached one.
  const savedCenter = useFormState({ control: form.control }).defaultValues?.searchCenter;
  const savedCenterKey = `${savedCenter?.lat},${savedCenter?.lng}`;
  const shownCenterKeyRef = useRef(savedCenterKey);
  const showCurrentArea = useEffectEvent(() => fitRadius(radiusKm));
  useEffect(() => {
    if (shownCenterKeyRef.current !== savedCenterKey) showCurrentArea();
    shownCenterKeyRef.current = savedCenterKey;
  }, [savedCenterKey]);

  return (
    <View ref={getSectionRef('searchCenter', 'radiusKm')} style={styles.section}>
      <Card style={styles.card}>
        <Column gap="md" style={styles.heading}>
          <NeighborhoodHeading control={form.control} center={center} />
          <FieldError message={error?.message} />
          {deviceLocation.failure && <LocationFailureNotice failure={deviceLocation.failure} />}
        </Column>
        <View style={styles.map}>
          <MapSurface
            ref={mapRef}
            accessibilityLabel="Map for picking your search area"
            initialArea={area ?? getDefaultMapArea(timeZone)}
            circle={area}
            markers={center ? [createCenterMarker(center)] : []}
            onPress={pickPoint}
          />
          <DeviceLocationButton
            isLoading={deviceLocation.isLocating}
            onPress={deviceLocation.requestLocation}
          />
        </View>
        <View style={styles.slider}>
          <RadiusSlider radiusKm={radiusKm} onChange={setRadiusKm} onRelease={fitRadius} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map takes whatever height the screen has left.
  section: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.md },
  heading: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  map: { flexGrow: 1, minHeight: 200, borderRadius: RADII.block, overflow: 'hidden' },
  slider: { paddingHorizontal: SPACING.md },
});

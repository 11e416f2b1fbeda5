import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';

import type { Dependencies, PinMapProps } from '../dependencies';
import { useActiveColorScheme, useColors } from '../hooks/useColors';
import { getKmPerLongitudeDegree, KM_PER_LATITUDE_DEGREE, type Position } from '../lib/position';

/** Returns null on Android without a Google Maps key, where mounting a map crashes the app. */
export function getPinMapComponent(): Dependencies['PinMap'] {
  const hasAndroidMapsKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'android' && !hasAndroidMapsKey ? null : PinMap;
}

function PinMap({ centre, spanKm, pin, onPinChange }: PinMapProps): React.JSX.Element {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const isInteractive = onPinChange !== undefined;
  const region = buildRegion(centre, spanKm);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      initialRegion={region}
      region={isInteractive ? undefined : region}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
      onPress={movePin}
      // Google Maps reports a tap on a business's label only through this event.
      onPoiClick={movePin}
      style={StyleSheet.absoluteFill}
    >
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={colors.accent}
          draggable={isInteractive}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}

function buildRegion(centre: Position, spanKm: number): Region {
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: spanKm / KM_PER_LATITUDE_DEGREE,
    longitudeDelta: spanKm / getKmPerLongitudeDegree(centre.lat),
  };
}

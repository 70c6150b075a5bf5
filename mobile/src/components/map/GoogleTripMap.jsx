import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import IconButton from '@/components/ui/IconButton';
import { useBusiness } from '@/hooks/useBusiness';
import { useRegion } from '@/hooks/useRegion';
import { colors } from '@/styles/theme';

// In degrees: a few streets around one point, and a town when there is none.
const CLOSE_SPAN = 0.004;
const AREA_SPAN = 0.04;
const MARGIN = 1.5;

const keyOf = (place) => `${place?.lat},${place?.lng}`;
const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionAround(points, minSpan) {
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = ['lat', 'lng'].map((key) => {
    const values = points.map((point) => point[key]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(minSpan, (high - low) * MARGIN)];
  });
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export default function GoogleTripMap({ destination, position, stale, onPick, bottomInset = 0 }) {
  const { t } = useTranslation();
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  // The owner takes the view over for one destination: a pin found by search brings it back.
  const [heldFor, setHeldFor] = useState(null);
  const isFollowing = heldFor !== keyOf(destination);
  const center = useRegion().data?.center;
  const area = useBusiness()?.homeArea ?? center;

  const points = [position, destination].filter(Boolean);
  const region =
    points.length > 0 ? regionAround(points, CLOSE_SPAN) : area && regionAround([area], AREA_SPAN);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region ?? {};

  useEffect(() => {
    if (!isReady || !isFollowing || latitude === undefined) return;
    map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, isFollowing, bottomInset, latitude, longitude, latitudeDelta, longitudeDelta]);

  function pick({ nativeEvent: { coordinate } }) {
    const place = { lat: coordinate.latitude, lng: coordinate.longitude };
    setHeldFor(keyOf(place));
    onPick(place);
  }

  return (
    <View className="flex-1">
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t('tracking:map.label')}
        initialRegion={region}
        // Android has no map to pad until it is ready.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(_, { isGesture }) => isGesture && setHeldFor(keyOf(destination))}
        onPress={onPick && pick}
      >
        {destination && (
          <Marker
            coordinate={toCoordinate(destination)}
            accessibilityLabel={t('tracking:map.destination')}
            pinColor={colors.link}
            draggable={Boolean(onPick)}
            onDragEnd={pick}
          />
        )}
        {position && (
          <Marker
            coordinate={toCoordinate(position)}
            accessibilityLabel={t('tracking:map.van')}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={1}
          >
            <View
              className={`h-10 w-10 items-center justify-center rounded-full border-2 border-white ${stale ? 'bg-outline' : 'bg-black'}`}
            >
              <Truck size={20} color={colors.white} />
            </View>
          </Marker>
        )}
      </MapView>
      {!isFollowing && (
        <View className="absolute end-4" style={{ bottom: bottomInset + 16 }}>
          <IconButton
            icon={LocateFixed}
            label={t('tracking:map.follow')}
            variant="soft"
            onPress={() => setHeldFor(null)}
          />
        </View>
      )}
    </View>
  );
}

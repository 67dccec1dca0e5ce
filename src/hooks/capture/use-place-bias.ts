import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import type { Coordinates } from '@/services/location';

/** Two decimal places are about 1 km, which is enough to rank places. */
const roundDegrees = (degrees: number) => Math.round(degrees * 100) / 100;

/** Asks for the location once `isEnabled` is true. Null while pending, denied or disabled. */
export function usePlaceBias(isEnabled: boolean): Coordinates | null {
  const { location } = useServices();
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    void location.getCoordinates().then((position) => {
      setCoordinates(
        position && { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) },
      );
    });
  }, [isEnabled, location]);

  return isEnabled ? coordinates : null;
}

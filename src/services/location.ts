import * as ExpoLocation from 'expo-location';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location {
  /**
   * Asks for the permission at first use. Resolves to null when it is denied or when the device
   * has no position; never rejects.
   */
  getCoordinates(): Promise<Coordinates | null>;
}

const MAX_POSITION_AGE_MS = 15 * 60 * 1000;

async function requestPermission(): Promise<boolean> {
  const permission = await ExpoLocation.getForegroundPermissionsAsync();
  if (permission.status !== ExpoLocation.PermissionStatus.UNDETERMINED) return permission.granted;
  return (await ExpoLocation.requestForegroundPermissionsAsync()).granted;
}

export const location: Location = {
  async getCoordinates() {
    try {
      if (!(await requestPermission())) return null;
      const { coords } =
        (await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await ExpoLocation.getCurrentPositionAsync({
          accuracy: ExpoLocation.Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // expo-location rejects when location services are switched off.
      return null;
    }
  },
};

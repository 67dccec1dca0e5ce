import type { Coordinates, Location } from '@/services/location';

export class FakeLocation implements Location {
  /** Null simulates a denied permission. */
  coordinates: Coordinates | null = null;

  async getCoordinates() {
    return this.coordinates;
  }
}

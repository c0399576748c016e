// The straight line through the globe between two places orders them as the way over its surface
// does. It needs only arithmetic in SQL, and has no seam at the date line or the poles.
const EARTH_RADIUS_KM = 6371;

export function pointOf({ lat, lng }) {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return {
    x: Math.cos(north) * Math.cos(east),
    y: Math.cos(north) * Math.sin(east),
    z: Math.sin(north),
  };
}

/** `gap` is the square of that line's length, on a unit sphere. */
export const kmOf = (gap) => 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(gap) / 2, 1));

import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FRESH_MS = 2 * 60_000;
const PATIENCE_MS = 15_000;

// A phone with no fix waits for ever, and a browser gives its oldest position unless told not to.
function freshPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, maximumAge: FRESH_MS })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission, and gives `{ position }` or `{ problem: 'denied' | 'unavailable' }`. */
export async function locate() {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return { problem: 'denied' };
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: FRESH_MS })) ?? (await freshPosition());
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}

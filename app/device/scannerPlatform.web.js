import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => wasmUrl };

/** Loads our own copy of the decoder, which expo-camera would otherwise fetch from a CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would remember the failure, and answer every later try with it.
    purgeZXingModule();
    throw error;
  }
}

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

/** Browsers keep the screen on by themselves while a video plays. */
export function useScreenKeptOn() {}

export function buzz() {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(60);
}

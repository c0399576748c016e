const PHONE_DENSITY = 3;

/** A view as PNG bytes, as sharp as a phone would make it. */
export async function snapshot(view) {
  const { domToBlob } = await import('modern-screenshot');
  const size = { width: view.offsetWidth, height: view.offsetHeight };
  const blob = await domToBlob(view, { ...size, scale: PHONE_DENSITY });
  return new Uint8Array(await blob.arrayBuffer());
}

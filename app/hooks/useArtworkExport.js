import { useMutation } from '@tanstack/react-query';
import { snapshot } from '../device/snapshot';

/** Pictures a view on the device, so that it needs no signal, and hands the PNG to `send`. */
export const useArtworkExport = (viewRef, send) =>
  useMutation({ mutationFn: async () => send(await snapshot(viewRef.current)) });

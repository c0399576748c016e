import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/ui/toasts';
import { snapshot } from '../device/snapshot';
import { t } from '../utils/i18n';

/**
 * Pictures a view on the device, so that it needs no signal, and hands the PNG to `send`. The sheet
 * closes in between, because on iOS it would cover the system's own dialog.
 */
export const useArtworkExport = (viewRef, closeSheet, send) =>
  useMutation({
    mutationFn: async () => send(await snapshot(viewRef.current).finally(closeSheet)),
    onError: () => showToast(t('profile.code.failed')),
  });

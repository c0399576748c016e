import { useQuery } from '@tanstack/react-query';
import { pictureUri, thumbUri } from '../store/pictures';

// A record can arrive before the other device has finished uploading its picture.
const MAX_RETRIES = 5;

export function usePictureUri(imageKey, { thumb, enabled = true }) {
  const { data, failureCount } = useQuery({
    queryKey: ['picture', imageKey, thumb ? 'thumb' : 'full'],
    queryFn: () => (thumb ? thumbUri(imageKey) : pictureUri(imageKey)),
    enabled: enabled && Boolean(imageKey),
    staleTime: Infinity,
    retry: MAX_RETRIES,
    // A local address is only good until the app closes.
    meta: { persist: false },
  });
  return { uri: data ?? null, missing: !data && failureCount > 0 };
}

import { useEffect } from 'react';
import { onConnectionChange } from '../device/network';
import { reconnect, runSync } from '../store/sync';
import { useSyncToasts } from './useSyncToasts';

export function useSyncEngine() {
  useEffect(() => runSync(), []);
  useEffect(() => onConnectionChange(reconnect), []);
  useSyncToasts();
}

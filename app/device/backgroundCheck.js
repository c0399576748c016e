import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { checkInBackground } from '../store/push';

const TASK = 'background-check';
// The least that Android allows. Both systems take it as a minimum, not a promise.
const INTERVAL_MINUTES = 15;

// The system starts a closed app without any screen, so this cannot wait for a component.
TaskManager.defineTask(TASK, async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return (await checkInBackground()) ? Success : Failed;
});

export async function setBackgroundCheck(on) {
  // Expo Go and the iOS simulator have no background tasks.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (on) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}

import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import type { BackgroundService } from "../services";

const TASK = "noonshade-refresh";
const INTERVAL_MINUTES = 60;

export const background: BackgroundService = {
  define: (task) =>
    TaskManager.defineTask(TASK, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),
  start: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};

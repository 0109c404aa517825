import { configureStore } from '@reduxjs/toolkit';
import { createTaskQueue } from '../utils/taskQueue';
import { clockReducer } from './clockSlice';
import { collectionReducer } from './collectionSlice';

export function createAppStore({ repository, deviceServices }) {
  const enqueueTask = createTaskQueue();
  return configureStore({
    reducer: { clock: clockReducer, collection: collectionReducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { repository, deviceServices, enqueueTask } },
        // These development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}

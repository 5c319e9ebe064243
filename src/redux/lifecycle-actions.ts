import { createAction } from '@reduxjs/toolkit';

/** The stored state is restored and the UI is mounted. A headless task never dispatches it. */
export const appStarted = createAction('lifecycle/appStarted');

/**
 * Live events may have been missed: the app is back in the foreground or back
 * online, the socket has connected, or the server has sent `resync`.
 */
export const resyncRequested = createAction('lifecycle/resyncRequested');

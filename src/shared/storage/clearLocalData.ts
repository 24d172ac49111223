import {createAction} from '@reduxjs/toolkit';

/** Resets the data that otherwise outlives an account: tasks and saved offers. */
export const clearLocalData = createAction('storage/clearLocalData');

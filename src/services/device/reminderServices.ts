export type ReminderServices = object;

export const expoReminderServices: ReminderServices = {};

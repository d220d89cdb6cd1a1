export type ScheduleCallables = Record<never, never>;
export type ScheduleErrorReason = never;

export type TimersRoutes = { timers: undefined };

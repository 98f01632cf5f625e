export type SettingsRoutes = { settings: undefined };

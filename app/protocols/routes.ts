export type ProtocolsRoutes = { protocols: undefined };

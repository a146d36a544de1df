export type EventRoutes = { EventDetail: { eventId: string } };

export type OrganiserRoutes = { EventForm: { eventId?: string }; OrganiserConsole: { eventId: string } };

const PASSWORD = "ride-the-gravel";

export const RIDER_LOGIN = { email: "rider@example.com", password: PASSWORD, displayName: "Demo Rider" };
export const ORGANISER_LOGIN = { email: "organiser@example.com", password: PASSWORD, displayName: "Demo Organiser" };

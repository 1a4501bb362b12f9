export const venueManagementRoutes = <></>;

export const reportsRoutes = <></>;

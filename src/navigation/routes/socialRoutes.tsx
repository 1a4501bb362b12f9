export const socialRoutes = <></>;

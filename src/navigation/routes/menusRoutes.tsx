export const menusRoutes = <></>;

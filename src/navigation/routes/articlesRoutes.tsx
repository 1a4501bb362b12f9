export const articlesRoutes = <></>;

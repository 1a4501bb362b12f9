export const loyaltyRoutes = <></>;

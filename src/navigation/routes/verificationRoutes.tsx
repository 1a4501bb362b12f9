export const verificationRoutes = <></>;

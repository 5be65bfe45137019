export const bloodPressureRoutes = {};

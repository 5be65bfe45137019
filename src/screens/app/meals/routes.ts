export const mealRoutes = {};

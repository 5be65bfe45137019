import { HealthScreen } from './Health.screen';

export const healthRoutes = { Health: HealthScreen };

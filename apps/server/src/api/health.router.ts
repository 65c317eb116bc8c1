import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createHealthRouter({ database }: ServerDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await database.sequelize.authenticate();
    response.json({ status: 'ok' });
  });
}

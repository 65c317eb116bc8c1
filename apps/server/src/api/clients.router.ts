import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createClientsRouter(_dependencies: ServerDependencies): Router {
  return Router();
}

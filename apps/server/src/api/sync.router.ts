import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createSyncRouter(_dependencies: ServerDependencies): Router {
  return Router();
}

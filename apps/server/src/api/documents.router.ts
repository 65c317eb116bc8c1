import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createDocumentsRouter(_dependencies: ServerDependencies): Router {
  return Router();
}

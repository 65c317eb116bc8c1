import type { ComponentType } from 'react';

import type { OrderTab } from '../../../types/order-tab';
import { NewStationsSheet } from '../../stations/NewStationsSheet';
import { StationSheet } from '../../stations/StationSheet';
import { EquipmentSheet } from '../equipment/EquipmentSheet';
import { FinishSheet } from '../finish/FinishSheet';
import { AttemptSheet } from '../overview/AttemptSheet';
import { WarrantySheet } from '../pests/WarrantySheet';
import { NewPhotoSheet } from '../photos/NewPhotoSheet';
import { PhotoEditor } from '../photos/PhotoEditor';
import { ProductSheet } from '../products/ProductSheet';
import { RepeatVisitSheet } from '../repeat/RepeatVisitSheet';
import { ClientSignaturePad } from '../signatures/ClientSignaturePad';
import type { EditorKind, EditorProps } from './editor-context';

interface EditorDefinition {
  Component: ComponentType<EditorProps>;
  /** The tab that is shown behind a restored draft. */
  tab: OrderTab;
}

export const EDITOR_DEFINITIONS: Record<EditorKind, EditorDefinition> = {
  attempt: { Component: AttemptSheet, tab: 'pests' },
  equipment: { Component: EquipmentSheet, tab: 'equipment' },
  finish: { Component: FinishSheet, tab: 'signatures' },
  newPhoto: { Component: NewPhotoSheet, tab: 'photos' },
  newStations: { Component: NewStationsSheet, tab: 'equipment' },
  photo: { Component: PhotoEditor, tab: 'photos' },
  product: { Component: ProductSheet, tab: 'products' },
  repeat: { Component: RepeatVisitSheet, tab: 'pests' },
  signature: { Component: ClientSignaturePad, tab: 'signatures' },
  station: { Component: StationSheet, tab: 'equipment' },
  warranty: { Component: WarrantySheet, tab: 'pests' },
};

import type { CompletedOrder } from '../schemas/service-order';
import type { DocumentImages } from './document-images';
import type { Revision } from './revisions';
import type { DocumentLanguage } from './texts/document-texts';

/** Everything that a template may read. It holds no catalog, client or company row, and no clock. */
export interface DocumentContext extends DocumentLanguage {
  /** With the corrections of `revisions` applied. */
  order: CompletedOrder;
  revisions: Revision[];
  images: DocumentImages;
  publicUrl: string;
}

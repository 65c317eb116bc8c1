import type { CSSProperties, ReactElement } from 'react';

import type { DocumentPreviewProps } from '../documents';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function DocumentPreview({ html, accessibilityLabel }: DocumentPreviewProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
    />
  );
}

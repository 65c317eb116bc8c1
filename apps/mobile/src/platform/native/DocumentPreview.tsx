import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '../documents';

export function DocumentPreview({ html, accessibilityLabel }: DocumentPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}

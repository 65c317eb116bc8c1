import { use, useEffect } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { IsCoveredContext } from './Scene';

/** Names the browser tab while its screen is on top. The `title` option would render the navigator. */
export function DocumentTitle({ title }: { title: string }): null {
  const { t } = useTranslation();
  const isCovered = use(IsCoveredContext);

  useEffect(() => {
    if (Platform.OS !== 'web' || isCovered) return;
    document.title = `${title} · ${t('appName')}`;
    return () => {
      document.title = t('appName');
    };
  }, [isCovered, title, t]);

  return null;
}

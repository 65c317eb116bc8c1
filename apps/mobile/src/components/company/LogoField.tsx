import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { ImageField } from './ImageField';
import type { CompanyForm } from './useCompanyForm';

export function LogoField({ saveImage }: Pick<CompanyForm, 'saveImage'>): ReactElement {
  const { t } = useTranslation('company');
  const { photoPicker } = useServices();

  async function pickLogo(): Promise<void> {
    const bytes = await photoPicker.pickLogo();
    if (bytes) await saveImage('logoPath', bytes);
  }

  return (
    <ImageField
      name="logoPath"
      icon="image-outline"
      addLabel={t('images.chooseLogo')}
      removalMessage={t('images.removeLogoMessage')}
      isOptional
      onSelect={pickLogo}
      onRemove={() => saveImage('logoPath', null)}
    />
  );
}

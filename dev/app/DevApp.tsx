import type { ReactElement } from 'react';

import { App } from '@suindara/mobile/src/App';
import { getApiUrl } from '@suindara/mobile/src/config/api-url';
import { createAppServices } from '@suindara/mobile/src/platform';
import { createRequestSender } from '@suindara/shared/api/http';

import { BillingControl } from './BillingControl';
import { DemoSignIn } from './DemoSignIn';
import { FakeBillingService } from './fake-billing-service';

const platformServices = createAppServices();
const sendRequest = createRequestSender({ baseUrl: getApiUrl() });
const billing = new FakeBillingService(sendRequest, platformServices.tokenStore);

const services = { ...platformServices, billing };
const slots = {
  signInFooter: <DemoSignIn sendRequest={sendRequest} inboxUrl={`${getApiUrl()}/dev/inbox`} />,
  subscriptionFooter: <BillingControl billing={billing} />,
};

export function DevApp(): ReactElement {
  return <App services={services} slots={slots} />;
}

import type { StoreUrls } from '../features/app-context';
import { OPEN_APP_PATH } from '../features/events/event-links';
import { Button } from './components/button';
import { IconList, type IconListItem } from './components/icon-list';
import { Heading, Layout } from './components/layout';
import { StoreLinks } from './components/store-links';
import type { PageRoute } from './page-route';
import { createAppUrl } from './urls';

// Without a query string, a crafted link cannot carry a sign-in token into the app.
const APP_PATH_PATTERN = /^[\w/-]*$/;

const STEPS: IconListItem[] = [
  {
    icon: 'phone-portrait',
    title: 'Get Housewarm on your phone',
    detail: 'Already have it? Open it below.',
  },
  {
    icon: 'mail',
    title: 'Sign in with the same email',
    detail: 'Your RSVPs and the people you met will be there.',
  },
];

function OpenAppPage({ appPath, storeUrls }: { appPath: string; storeUrls: StoreUrls }) {
  return (
    <Layout title="Continue in the app">
      <Heading icon="phone-portrait" title="Continue in the app">
        Profiles, matches and messages are in the Housewarm app.
      </Heading>
      <IconList items={STEPS} tone="event" />
      <StoreLinks storeUrls={storeUrls} />
      <Button label="Open in the app" href={createAppUrl(appPath)} />
    </Layout>
  );
}

export const openAppPage: PageRoute = {
  method: 'get',
  path: OPEN_APP_PATH,
  handle({ context, query: { path = '' } }) {
    const appPath = APP_PATH_PATTERN.test(path) ? path : '';
    return { page: <OpenAppPage appPath={appPath} storeUrls={context.storeUrls} /> };
  },
};

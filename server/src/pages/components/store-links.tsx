import type { StoreUrls } from '../../features/app-context';
import { Button } from './button';

export function StoreLinks({ storeUrls: { appStore, playStore } }: { storeUrls: StoreUrls }) {
  return (
    <>
      {appStore && <Button label="Download on the App Store" variant="outlined" href={appStore} />}
      {playStore && <Button label="Get it on Google Play" variant="outlined" href={playStore} />}
    </>
  );
}

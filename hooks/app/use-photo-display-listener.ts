import { createContext, use } from 'react';

/** For an ancestor that shows a bitmap of its children, and must renew it once a photo is drawn. */
export const PhotoDisplayContext = createContext<(() => void) | undefined>(undefined);

export function usePhotoDisplayListener(): (() => void) | undefined {
  return use(PhotoDisplayContext);
}

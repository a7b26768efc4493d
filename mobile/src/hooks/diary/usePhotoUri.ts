import type { ReceiptPhoto } from '@olive/core/diary';
import { useEffect, useState } from 'react';

import { photoUri } from '../../services/platform/photoFiles';

/** Undefined while it is being looked up, and null if the file is gone. */
export function usePhotoUri(photo: ReceiptPhoto) {
  const name = 'storedName' in photo ? photo.storedName : null;
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    if (name === null) return;
    void photoUri(name)
      .catch(() => null)
      .then((uri) => setFound({ name, uri }));
  }, [name]);

  if ('freshUri' in photo) return photo.freshUri;
  return found?.name === name ? found.uri : undefined;
}

import type { ImageProps } from 'expo-image';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useMemo } from 'react';

import { getAuthorizationHeaders } from '@/services/api/client';
import { useSession } from '@/services/session/SessionContext';

type ApiImageProps = Omit<ImageProps, 'source'> & { path: string };

/** An image that needs the session token. The content of a `path` never changes, so it is the cache key. */
export function ApiImage({ path, ...imageProps }: ApiImageProps): ReactNode {
  const { connection } = useSession();
  const source = useMemo(
    () => ({ uri: connection.baseUrl + path, headers: getAuthorizationHeaders(connection), cacheKey: path }),
    [connection, path],
  );
  return (
    <Image
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
